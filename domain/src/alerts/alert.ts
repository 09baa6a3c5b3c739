/** One crossing of the waiting threshold. Every `inbox` holder reads it, so it holds no customer data. */
export interface Alert {
  conversationId: string;
  createdAt: Date;
  /** The field of the collection's TTL policy. */
  expiresAt: Date;
}

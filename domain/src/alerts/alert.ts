/** One crossing of the waiting threshold. Every `inbox` holder of its channel reads it, so it holds no customer data. */
export interface Alert {
  conversationId: string;
  /** Absent in an alert of release 1, which only members with all channels read. */
  channelId?: string;
  createdAt: Date;
  /** The field of the collection's TTL policy. */
  expiresAt: Date;
}

/** The customer of an order or appointment. The name and phone are copies, so a list needs no further reads. */
export interface CustomerLink {
  customerId: string;
  customerName: string | null;
  customerPhone: string | null;
  /** The conversation from which the record was created; null for a walk-in. */
  conversationId: string | null;
}

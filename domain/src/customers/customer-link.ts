/** The customer of an order or appointment. The name and phone are copies, so a list needs no further reads. */
export interface CustomerLink {
  customerId: string;
  customerName: string | null;
  customerPhone: string | null;
  /** The conversation from which the record was created; null for a walk-in. */
  conversationId: string | null;
}

/** Replaces `customerId` in the records of every erased customer. `saveCustomer` refuses it, so no customer has it. */
export const ERASED_CUSTOMER_ID = '_erased_';

export function isCustomerErased({ customerId }: Pick<CustomerLink, 'customerId'>): boolean {
  return customerId === ERASED_CUSTOMER_ID;
}

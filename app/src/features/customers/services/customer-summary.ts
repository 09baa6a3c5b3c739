import type { ChannelKind, Conversation, Customer, CustomerDetails, WithId } from '@tafaddal/domain';

export type CustomerSummary = WithId<CustomerDetails> &
  Partial<Pick<Customer, 'note' | 'blocked' | 'firstSeenAt' | 'revision'>> & { channelKind?: ChannelKind };

/** A conversation's copy of its customer, which is all that a member with a limited inbox can read. */
export function getConversationCustomer(conversation: Conversation): CustomerSummary {
  const { customerId, customerName, customerPhone, customerNote, isBlocked, channelKind } = conversation;
  return {
    id: customerId,
    name: customerName,
    phone: customerPhone,
    note: customerNote,
    blocked: isBlocked,
    channelKind,
  };
}

/** The initial values of a customer who is added after a search. */
export function parseSearchTerm(searchTerm: string): Partial<CustomerDetails> {
  return /\p{L}/u.test(searchTerm) ? { name: searchTerm } : { phone: searchTerm };
}

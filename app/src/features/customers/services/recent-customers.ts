import type { Conversation, Customer, WithId } from '@tafaddal/domain';
import { getConversationCustomer, type CustomerSummary } from './customer-summary';

/** The loaded pages of a query, newest first. */
interface Pages<Item> {
  data: Item[] | undefined;
  hasMore: boolean;
}

/** Orders customers by their last message or their creation, and omits those whom an unloaded page may precede. */
export function listRecentCustomers(
  customers: Pages<WithId<Customer>>,
  conversations: Pages<Conversation>,
): CustomerSummary[] {
  const sources = [
    { ...customers, entries: customers.data?.map((customer) => ({ customer, time: +customer.firstSeenAt })) },
    {
      ...conversations,
      entries: conversations.data?.map((item) => ({
        customer: getConversationCustomer(item),
        time: +item.lastMessageAt,
      })),
    },
  ];
  const minTime = Math.max(...sources.map(({ hasMore, entries }) => (hasMore && entries?.at(-1)?.time) || 0));
  const sortedEntries = sources
    .flatMap<{ customer: CustomerSummary; time: number }>(({ entries = [] }) => entries)
    .sort((first, second) => second.time - first.time);
  const customersById = new Map<string, CustomerSummary>();
  for (const { customer, time } of sortedEntries) {
    const newerEntry = customersById.get(customer.id);
    if (newerEntry || time >= minTime) customersById.set(customer.id, { ...customer, ...newerEntry });
  }
  return [...customersById.values()];
}

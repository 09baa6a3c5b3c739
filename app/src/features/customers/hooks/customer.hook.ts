import { canReadAllCustomers, hasAccess, type Conversation, type Customer, type WithId } from '@tafaddal/domain';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument, useLiveQuery, type LiveResult } from '@/infrastructure/firestore/live-query.hook';
import { useMember, useProjectScope } from '@/infrastructure/session/session.hook';
import { getCustomerConversationsQuery } from '../services/customers.service';

/** Stays pending without a `customerId`, and for a member who reads customers only through conversations. */
export function useCustomerDocument(customerId: string | null | undefined): LiveResult<WithId<Customer> | null> {
  const scope = useProjectScope();
  const isReadable = canReadAllCustomers(useMember());
  return useLiveDocument(isReadable && customerId ? getProjectDocument(scope, 'customers', customerId) : null);
}

/** Those that the member may read, the most recent first. Stays pending without `inbox`. */
export function useCustomerConversations(customerId: string): LiveResult<WithId<Conversation>[]> {
  const scope = useProjectScope();
  const member = useMember();
  const query = useLiveQuery(
    hasAccess(member, 'inbox') ? getCustomerConversationsQuery(scope, member, customerId) : null,
  );
  return { ...query, data: query.data?.slice().sort((first, second) => +second.lastMessageAt - +first.lastMessageAt) };
}

import {
  canReadAllCustomers,
  canReadConversation,
  hasAccess,
  OperationError,
  type Conversation,
  type Customer,
} from '@tafaddal/domain';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readQuery, requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberRead } from '@server/infrastructure/operations/context';
import { getCustomerConversationsQuery } from './customer-conversations';

/** The conversations of `customerIds` (at most 30) that the caller may read, the most recent first. */
export async function readCustomerConversations(
  { project, caller, transaction }: MemberRead,
  customerIds: string[],
): Promise<Stored<Conversation>[]> {
  if (customerIds.length === 0 || !hasAccess(caller, 'inbox')) return [];
  const conversations = await readQuery(getCustomerConversationsQuery(project.ref, customerIds), transaction);
  return conversations
    .filter((conversation) => canReadConversation(caller, conversation))
    .sort((first, second) => second.lastMessageAt.getTime() - first.lastMessageAt.getTime());
}

/** Resolves `customerId` inside the project and the caller's inbox scope. */
export async function requireCustomer(context: MemberRead, customerId: string): Promise<Stored<Customer>> {
  const customer = await requireDocument(
    getDocumentRef(context.project.ref, CUSTOMERS, customerId),
    context.transaction,
  );
  await assertCanReadCustomer(context, customerId);
  return customer;
}

export async function assertCanReadCustomer(context: MemberRead, customerId: string): Promise<void> {
  if (canReadAllCustomers(context.caller)) return;
  if ((await readCustomerConversations(context, [customerId])).length > 0) return;
  throw new OperationError(
    'permission_denied',
    `customerId=${customerId} is outside the inbox scope of userId=${context.caller.userId}`,
  );
}

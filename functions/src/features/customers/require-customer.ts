import {
  canReadAllCustomers,
  canReadConversation,
  hasAccess,
  OperationError,
  type Conversation,
  type Customer,
} from '@tafaddal/domain';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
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

/** For a change to every conversation of `customerIds`, so the caller must be able to read each one. */
export async function requireAllConversations(
  { project, caller, transaction }: MemberRead,
  customerIds: string[],
): Promise<Stored<Conversation>[]> {
  const conversations = await readQuery(getCustomerConversationsQuery(project.ref, customerIds), transaction);
  if (conversations.every((conversation) => canReadConversation(caller, conversation))) return conversations;
  throw new OperationError(
    'customer_outside_scope',
    `customerIds=${customerIds} have a conversation outside the inbox scope of userId=${caller.userId}`,
  );
}

/** The customer `customerId`, or the one into which they were merged. */
export async function findCustomer(
  { project, transaction }: MemberRead,
  customerId: string,
): Promise<Stored<Customer> | undefined> {
  const customer = await readDocument(getDocumentRef(project.ref, CUSTOMERS, customerId), transaction);
  const mergeTargets = getCollection(project.ref, CUSTOMERS).where('mergedIds', 'array-contains', customerId).limit(1);
  return customer ?? (await readQuery(mergeTargets, transaction))[0];
}

/** Resolves `customerId` inside the project and the caller's inbox scope. After a merge the result has another id. */
export async function requireCustomer(context: MemberRead, customerId: string): Promise<Stored<Customer>> {
  const customer = await findCustomer(context, customerId);
  if (!customer) throw new OperationError('not_found', `customerId=${customerId} does not exist`);
  await assertCanReadCustomer(context, customer.id);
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

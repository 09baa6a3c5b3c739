import { createSearchTokens, LIMITS, mergeCustomerDetails, OperationError } from '@tafaddal/domain';
import { min } from 'date-fns/min';
import { getConversationCopies } from '@server/features/customers/customer-conversations';
import { findIdentities, getConversationKey } from '@server/features/customers/identities';
import { requireAllConversations, requireCustomer } from '@server/features/customers/require-customer';
import { PROPAGATE_CUSTOMER_DETAILS } from '@server/features/customers/tasks';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { setConversationBlocked } from './set-customer-blocked';

/**
 * Moves identities and conversations at once, and leaves orders and appointments to a task. No message moves, and each
 * identity keeps its own conversation, so a web visitor still reads only theirs.
 */
export const mergeCustomers = defineMutation('mergeCustomers', async (context) => {
  const { input, project, caller, transaction } = context;
  const customer = await requireCustomer(context, input.customerId);
  const duplicate = await requireCustomer(context, input.duplicateId);
  const customerId = customer.id;
  // Both ids of a repeated request resolve to one customer.
  if (duplicate.id === customerId) return;
  // After a colleague's merge, an id stands for someone whom the caller did not confirm.
  if (customerId !== input.customerId || duplicate.id !== input.duplicateId) {
    throw new OperationError(
      'not_found',
      `customerId=${input.customerId} or duplicateId=${input.duplicateId} was merged`,
    );
  }

  const conversations = await requireAllConversations(context, [customerId, duplicate.id]);
  const identities = await findIdentities({ projectRef: project.ref, customerId: duplicate.id }, transaction);
  const details = mergeCustomerDetails(customer, duplicate);
  const mergedIds = [...(customer.mergedIds ?? []), ...(duplicate.mergedIds ?? []), duplicate.id];
  if (mergedIds.length > LIMITS.mergesPerCustomer) {
    throw new OperationError('customer_merge_limit_reached', `customerId=${customerId} would exceed mergesPerCustomer`);
  }
  if (details.note.length > LIMITS.customerNoteLength) {
    throw new OperationError(
      'customer_notes_too_long',
      `note.length=${details.note.length} exceeds customerNoteLength`,
    );
  }

  const phones = [...(customer.mergedPhones ?? []), ...(duplicate.mergedPhones ?? []), duplicate.phone ?? []].flat();
  const mergedPhones = [...new Set(phones)].filter((phone) => phone !== details.phone);
  transaction.delete(duplicate.ref);
  transaction.update(customer.ref, {
    ...reviseFields(customer, details),
    searchTokens: createSearchTokens({ ...details, mergedPhones }),
    channelIds: [...new Set([...customer.channelIds, ...duplicate.channelIds])],
    firstSeenAt: min([customer.firstSeenAt, duplicate.firstSeenAt]),
    mergedIds,
    mergedPhones,
    ...(duplicate.remindersStopped && { remindersStopped: true }),
  });
  for (const identity of identities) {
    transaction.update(identity.ref, { customerId, conversationKey: getConversationKey(identity) });
  }
  for (const conversation of conversations) {
    setConversationBlocked(context, conversation, details.blocked, { customerId, ...getConversationCopies(details) });
  }
  enqueueTask(context, PROPAGATE_CUSTOMER_DETAILS, { customerId });
  await recordAuditEvent(context, { type: 'customers_merged', actorUserId: caller.userId, customerId });
});

import { recordErasedIdentities } from '@server/features/customers/erased-identities';
import { findIdentities } from '@server/features/customers/identities';
import { findCustomer } from '@server/features/customers/require-customer';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { ERASURE_RULES } from './erasure-rules';
import { PURGE_CUSTOMER_DATA } from './tasks';

/** After this commit nothing resolves to the customer, so their next message creates a new one with a new id. */
export const eraseCustomer = defineMutation('eraseCustomer', async (context) => {
  const { project, caller, transaction, settings, now } = context;
  const customer = await findCustomer(context, context.input.customerId);
  // A repeated request succeeds, and is not audited again.
  if (!customer) return;

  const { id: customerId, mergedIds = [] } = customer;
  const conversations = await readQuery(
    getCollection(project.ref, CONVERSATIONS).where('customerId', '==', customerId),
    transaction,
  );
  const subject = {
    customerId,
    conversations: conversations.map(({ id, channelId, channelKind }) => ({ id, channelId, channelKind })),
  };
  const erasureContext = { ...subject, projectRef: project.ref, settings, now };
  const rootRefs = await Promise.all(
    Object.values(ERASURE_RULES).map(async (rule) => rule.findRoots?.(erasureContext, transaction) ?? []),
  );
  recordErasedIdentities({ ...erasureContext, transaction }, await findIdentities(erasureContext, transaction), now);
  for (const ref of rootRefs.flat()) transaction.delete(ref);
  transaction.update(project.ref, { lastErasureAt: now });
  enqueueTask(context, PURGE_CUSTOMER_DATA, { subject });
  // An unfinished merge leaves records under the earlier ids.
  for (const mergedId of mergedIds) {
    enqueueTask(context, PURGE_CUSTOMER_DATA, { subject: { customerId: mergedId, conversations: [] } });
  }
  await recordAuditEvent(context, { type: 'customer_erased', actorUserId: caller.userId });
});

export const purgeCustomerData = defineTaskHandler(
  PURGE_CUSTOMER_DATA,
  async ({ clock, settings, projectRef, payload }) => {
    const context = { ...payload.subject, projectRef, settings, now: clock.now() };
    for (const rule of Object.values(ERASURE_RULES)) await rule.purge?.(context);
    // A device may have cached a record between the erasure's start and its purge.
    await projectRef.update({ lastErasureAt: clock.now() });
  },
);

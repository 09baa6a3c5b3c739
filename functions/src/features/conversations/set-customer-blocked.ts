import type { Conversation } from '@tafaddal/domain';
import { requireAllConversations, requireCustomer } from '@server/features/customers/require-customer';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { applyConversationEvent } from './apply-conversation-event';

export function setConversationBlocked(
  context: MemberTransaction,
  conversation: Stored<Conversation>,
  isBlocked: boolean,
  otherChanges?: Partial<Conversation>,
): void {
  const { userId } = context.caller;
  applyConversationEvent(
    context,
    conversation,
    isBlocked ? { type: 'block', userId } : { type: 'unblock' },
    otherChanges,
  );
}

export const setCustomerBlocked = defineMutation('setCustomerBlocked', async (context) => {
  const { customerId, blocked } = context.input;
  const customer = await requireCustomer(context, customerId);
  const conversations = await requireAllConversations(context, [customer.id]);
  if (blocked === Boolean(customer.blocked)) return;

  context.transaction.update(customer.ref, { blocked });
  for (const conversation of conversations) setConversationBlocked(context, conversation, blocked);
  const type = blocked ? 'customer_blocked' : 'customer_unblocked';
  await recordAuditEvent(context, { type, actorUserId: context.caller.userId, customerId: customer.id });
});

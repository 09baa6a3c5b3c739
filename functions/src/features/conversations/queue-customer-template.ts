import { canAccessChannel, OperationError, type ParsedOperationInput } from '@tafaddal/domain';
import { requireChannel } from '@server/features/channels/require-channel';
import { requireCustomer } from '@server/features/customers/require-customer';
import { queueOutgoingMessage } from './outbox/queue-outgoing-message';
import { prepareCustomerConversation } from './prepare-customer-conversation';
import { queueEmployeeMessage } from './queue-employee-message';

type TemplateInput = Omit<ParsedOperationInput<'startConversation'>, 'projectId'>;

/** As `queueEmployeeMessage`, in the customer's conversation on `channelId`, which it starts if there is none. */
export async function queueCustomerTemplate(
  context: Parameters<typeof queueEmployeeMessage>[0],
  { customerId, channelId, messageId, text, template }: TemplateInput,
): ReturnType<typeof queueEmployeeMessage> {
  const { userId } = context.caller;
  if (!canAccessChannel(context.caller, channelId)) {
    throw new OperationError('permission_denied', `userId=${userId} lacks channelId=${channelId}`);
  }
  const customer = await requireCustomer(context, customerId);
  const prepared = await prepareCustomerConversation(context, customer, await requireChannel(context, channelId));
  const content = { messageId, text: text || template.name, template };
  if (prepared.conversation) {
    // The caller writes from outside the conversation, so the template answers none of its messages.
    return queueEmployeeMessage(context, { ...content, conversationId: prepared.conversation.id, lastSeenSequence: 0 });
  }
  const conversation = queueOutgoingMessage(
    context,
    prepared.writeConversation(),
    { ...content, sender: 'employee', senderUserId: userId },
    { type: 'employee_message', userId },
  );
  return { conversation, deliveryState: 'queued' };
}

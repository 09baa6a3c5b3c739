import type { DeliveryState } from '@tafaddal/domain';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { defineMutationWithEffect } from '@server/infrastructure/operations/define-operation';
import { deliverMessages } from './outbox/deliver-messages';
import { queueCustomerTemplate } from './queue-customer-template';
import { queueEmployeeMessage } from './queue-employee-message';

type QueuedMessage = Awaited<ReturnType<typeof queueEmployeeMessage>> & { messageId: string };

export async function deliverQueuedMessage(
  dependencies: Dependencies,
  { conversation, deliveryState, messageId }: QueuedMessage,
): Promise<{ deliveryState: DeliveryState }> {
  if (deliveryState !== 'queued') return { deliveryState };
  const deliveryStates = await deliverMessages(dependencies, conversation);
  return { deliveryState: deliveryStates.get(messageId) ?? deliveryState };
}

export const sendMessage = defineMutationWithEffect(
  'sendMessage',
  async (context) => ({ ...(await queueEmployeeMessage(context, context.input)), messageId: context.input.messageId }),
  deliverQueuedMessage,
);

export const startConversation = defineMutationWithEffect(
  'startConversation',
  async (context) => ({ ...(await queueCustomerTemplate(context, context.input)), messageId: context.input.messageId }),
  async (dependencies, message) => ({
    ...(await deliverQueuedMessage(dependencies, message)),
    conversationId: message.conversation.id,
  }),
);

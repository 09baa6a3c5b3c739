import { defineMutationWithEffect } from '@server/infrastructure/operations/define-operation';
import { deliverMessages } from './outbox/deliver-messages';
import { queueEmployeeMessage } from './queue-employee-message';

export const sendMessage = defineMutationWithEffect(
  'sendMessage',
  async (context) => ({ ...(await queueEmployeeMessage(context, context.input)), messageId: context.input.messageId }),
  async (dependencies, { conversation, deliveryState, messageId }) => {
    if (deliveryState !== 'queued') return { deliveryState };
    const deliveryStates = await deliverMessages(dependencies, conversation);
    return { deliveryState: deliveryStates.get(messageId) ?? deliveryState };
  },
);

import { defineProcedure } from '../../infrastructure/operations/define-operation';
import { deliverMessages } from './outbox/deliver-messages';
import { queueEmployeeMessage } from './queue-employee-message';

export const sendMessage = defineProcedure('sendMessage', async (context) => {
  const { input, runMutation } = context;
  const { conversation, deliveryState } = await runMutation((mutation) => queueEmployeeMessage(mutation, input));
  if (deliveryState !== 'queued') return { deliveryState };
  const deliveryStates = await deliverMessages(context, conversation);
  return { deliveryState: deliveryStates.get(input.messageId) ?? deliveryState };
});

import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireConversation } from '@server/shared/require-conversation';
import { resolveDeliveryFailures } from './outbox/resolve-delivery-failures';

export const dismissDeliveryFailures = defineMutation('dismissDeliveryFailures', async (context) => {
  const { conversationId, messageIds } = context.input;
  resolveDeliveryFailures(context.transaction, await requireConversation(context, conversationId), messageIds);
});

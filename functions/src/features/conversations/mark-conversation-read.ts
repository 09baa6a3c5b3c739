import { defineMutation } from '../../infrastructure/operations/define-operation';
import { applyConversationEvent } from './apply-conversation-event';
import { requireConversation } from './require-conversation';

export const markConversationRead = defineMutation('markConversationRead', async (context) => {
  const conversation = await requireConversation(context, context.input.conversationId);
  applyConversationEvent(context, conversation, { type: 'read' });
});

import { defineMutation } from '../../infrastructure/operations/define-operation';
import { applyConversationEvent } from './apply-conversation-event';
import { requireConversation } from './require-conversation';

export const closeConversation = defineMutation('closeConversation', async (context) => {
  const { conversationId, lastSeenSequence } = context.input;
  const conversation = await requireConversation(context, conversationId);
  applyConversationEvent(context, conversation, { type: 'close', lastSeenSequence });
});

import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireConversation } from '@server/shared/require-conversation';
import { applyConversationEvent } from './apply-conversation-event';

export const markConversationRead = defineMutation('markConversationRead', async (context) => {
  const { conversationId, lastSeenSequence } = context.input;
  const conversation = await requireConversation(context, conversationId);
  applyConversationEvent(context, conversation, { type: 'read', lastSeenSequence });
});

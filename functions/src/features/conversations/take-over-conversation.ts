import { defineMutation } from '../../infrastructure/operations/define-operation';
import { applyConversationEvent } from './apply-conversation-event';
import { requireConversation } from './require-conversation';

export const takeOverConversation = defineMutation('takeOverConversation', async (context) => {
  const conversation = await requireConversation(context, context.input.conversationId);
  applyConversationEvent(context, conversation, { type: 'assign', assigneeId: context.caller.userId });
});

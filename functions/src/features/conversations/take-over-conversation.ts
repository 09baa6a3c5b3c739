import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireConversation } from '@server/shared/require-conversation';
import { applyConversationEvent } from './apply-conversation-event';

export const takeOverConversation = defineMutation('takeOverConversation', async (context) => {
  const conversation = await requireConversation(context, context.input.conversationId);
  applyConversationEvent(context, conversation, { type: 'assign', assigneeId: context.caller.userId });
});

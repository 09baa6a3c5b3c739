import { canAccessChannel, isAssignable, OperationError } from '@tafaddal/domain';
import { MEMBERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireConversation } from '@server/shared/require-conversation';
import { storeNote } from './add-note';
import { applyConversationEvent } from './apply-conversation-event';

export const assignConversation = defineMutation('assignConversation', async (context) => {
  const { conversationId, assigneeId, note } = context.input;
  const [conversation, assignee] = await Promise.all([
    requireConversation(context, conversationId),
    readDocument(getDocumentRef(context.project.ref, MEMBERS, assigneeId), context.transaction),
  ]);
  if (!assignee || !isAssignable(assignee) || !canAccessChannel(assignee, conversation.channelId)) {
    throw new OperationError(
      'assignee_not_eligible',
      `assigneeId=${assigneeId} is not an assignable member with access to channelId=${conversation.channelId}`,
    );
  }
  if (note) await storeNote(context, conversation, note);
  applyConversationEvent(context, conversation, { type: 'assign', assigneeId });
});

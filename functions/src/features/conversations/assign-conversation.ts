import { hasAccess, OperationError } from '@tafaddal/domain';
import { MEMBERS } from '../../infrastructure/firestore/collections';
import { readDocument } from '../../infrastructure/firestore/read';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import { defineMutation } from '../../infrastructure/operations/define-operation';
import { applyConversationEvent } from './apply-conversation-event';
import { requireConversation } from './require-conversation';

export const assignConversation = defineMutation('assignConversation', async (context) => {
  const { conversationId, assigneeId } = context.input;
  const [conversation, assignee] = await Promise.all([
    requireConversation(context, conversationId),
    readDocument(getDocumentRef(context.project.ref, MEMBERS, assigneeId), context.transaction),
  ]);
  if (!assignee || !hasAccess(assignee, 'inbox')) {
    throw new OperationError('assignee_not_eligible', `assigneeId=${assigneeId} is not a member with access=inbox`);
  }
  applyConversationEvent(context, conversation, { type: 'assign', assigneeId });
});

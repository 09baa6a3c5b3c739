import { canAccessChannel, isAssignable, type Conversation, type Project } from '@tafaddal/domain';
import type { Query } from 'firebase-admin/firestore';
import { applyConversationEvent } from '@server/features/conversations/apply-conversation-event';
import { runConversationTransaction } from '@server/features/conversations/run-conversation-transaction';
import { CONVERSATIONS, MEMBERS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { RELEASE_CONVERSATIONS } from './tasks';

export function getAssignedConversationsQuery(
  projectRef: DocumentRef<Project>,
  userId: string,
): Query<Conversation, Conversation> {
  return getCollection(projectRef, CONVERSATIONS).where('assigneeId', '==', userId).where('status', '==', 'assigned');
}

export const releaseConversations = defineTaskHandler(RELEASE_CONVERSATIONS, (taskContext) => {
  const { projectRef, payload } = taskContext;
  const memberRef = getDocumentRef(projectRef, MEMBERS, payload.userId);
  return processDocuments(getAssignedConversationsQuery(projectRef, payload.userId), ({ ref }) =>
    runConversationTransaction(taskContext, ref, async (context, conversation) => {
      // The conversation may have been reassigned, or its channel granted again, since the task was enqueued.
      const member = await readDocument(memberRef, context.transaction);
      if (conversation.assigneeId !== payload.userId) return;
      if (member && isAssignable(member) && canAccessChannel(member, conversation.channelId)) return;
      applyConversationEvent(context, conversation, { type: 'handover', reason: 'assignee_unavailable' });
    }),
  );
});

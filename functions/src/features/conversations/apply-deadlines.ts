import type { ConversationEvent } from '@tafaddal/domain';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { getCollectionGroup } from '@server/infrastructure/firestore/references';
import { applyConversationEvent } from './apply-conversation-event';
import { runConversationTransaction } from './run-conversation-transaction';

/** Applies `event` to every conversation, in any project, whose `deadlineField` has passed. */
export function applyDeadlines(
  dependencies: Dependencies,
  deadlineField: 'replyDueAt' | 'closeDueAt',
  event: ConversationEvent,
): Promise<void> {
  const { db, clock } = dependencies;
  const dueConversations = getCollectionGroup(db, CONVERSATIONS).where(deadlineField, '<=', clock.now());
  return processDocuments(dueConversations.orderBy(deadlineField), ({ ref }) =>
    runConversationTransaction(dependencies, ref, (context, conversation) => {
      const deadline = conversation[deadlineField];
      if (deadline && deadline <= context.now) applyConversationEvent(context, conversation, event);
    }),
  );
}

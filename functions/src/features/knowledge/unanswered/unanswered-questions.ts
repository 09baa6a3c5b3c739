import { LIMITS, type QuestionKey } from '@tafaddal/domain';
import { addDays } from 'date-fns/addDays';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

/** It holds no text, so a message's edit or deletion needs no second write. */
interface QuestionRecord {
  conversationId: string;
  channelId: string;
  messageIds: string[];
  expiresAt: Date;
  createdAt: Date;
}

export const UNANSWERED_QUESTIONS = defineCollection<QuestionRecord>('unansweredQuestions');

export function recordUnansweredQuestion(
  { transaction, project, now }: ProjectTransaction,
  conversation: { id: string; channelId: string },
  messageIds: string[],
): void {
  transaction.create(getDocumentRef(project.ref, UNANSWERED_QUESTIONS), {
    conversationId: conversation.id,
    channelId: conversation.channelId,
    messageIds,
    createdAt: now,
    expiresAt: addDays(now, LIMITS.unansweredQuestionDays),
  });
}

export function readQuestionRecords(
  { transaction, project }: ProjectTransaction,
  { conversationId, messageId }: QuestionKey,
): Promise<Stored<QuestionRecord>[]> {
  const records = getCollection(project.ref, UNANSWERED_QUESTIONS)
    .where('conversationId', '==', conversationId)
    .where('messageIds', 'array-contains', messageId);
  return readQuery(records.limit(LIMITS.listedUnansweredQuestions), transaction);
}

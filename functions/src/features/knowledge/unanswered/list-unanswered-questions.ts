import {
  canReadConversation,
  findStaffReply,
  LIMITS,
  type Conversation,
  type UnansweredQuestion,
} from '@tafaddal/domain';
import { CONVERSATIONS, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocuments, readQuery } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { limitToChannelScope } from '@server/shared/inbox-scope';
import { UNANSWERED_QUESTIONS } from './unanswered-questions';

/** More than are listed, because some may be outside the caller's inbox scope. */
const SCANNED_RECORD_COUNT = 4 * LIMITS.listedUnansweredQuestions;
const MAX_REPLY_MESSAGE_COUNT = 4;

/** Returns null if the customer has deleted the question. */
async function readQuestion(
  conversationRef: DocumentRef<Conversation>,
  messageIds: string[],
): Promise<UnansweredQuestion | null> {
  const storedMessages = await readDocuments(messageIds.map((id) => getDocumentRef(conversationRef, MESSAGES, id)));
  const messages = storedMessages.flatMap((message) => (message?.text ? message : []));
  const lastMessage = messages.at(-1);
  if (!lastMessage) return null;
  const replies = getCollection(conversationRef, MESSAGES)
    .where('sender', '==', 'employee')
    .where('sentAt', '>', lastMessage.sentAt);
  return {
    conversationId: conversationRef.id,
    messageId: lastMessage.id,
    question: messages.map(({ text }) => text).join('\n'),
    staffReply: findStaffReply(await readQuery(replies.orderBy('sentAt').limit(MAX_REPLY_MESSAGE_COUNT))),
    askedAt: lastMessage.sentAt.toISOString(),
  };
}

export const listUnansweredQuestions = defineProcedure('listUnansweredQuestions', async ({ project, caller }) => {
  const records = await readQuery(
    limitToChannelScope(getCollection(project.ref, UNANSWERED_QUESTIONS), caller)
      .orderBy('createdAt', 'desc')
      .limit(SCANNED_RECORD_COUNT),
  );
  const conversations = await readDocuments(
    records.map(({ conversationId }) => getDocumentRef(project.ref, CONVERSATIONS, conversationId)),
  );
  const readableRecords = records.flatMap(({ messageIds }, index) => {
    const conversation = conversations[index];
    return conversation && canReadConversation(caller, conversation) ? { conversation, messageIds } : [];
  });
  const questions = await Promise.all(
    readableRecords
      .slice(0, LIMITS.listedUnansweredQuestions)
      .map(({ conversation, messageIds }) => readQuestion(conversation.ref, messageIds)),
  );
  return {
    questions: questions.filter((question) => question !== null),
    hasMore: readableRecords.length > questions.length,
  };
});

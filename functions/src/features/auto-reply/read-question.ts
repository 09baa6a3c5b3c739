import {
  getCurrentTopic,
  type AssistantTopic,
  type Conversation,
  type Message,
  type MessageContentType,
} from '@tafaddal/domain';
import { findMessageByExternalId } from '@server/features/conversations/ingest/find-message';
import { readRecordDraft } from '@server/features/conversations/record-draft';
import type { PendingTurn } from '@server/infrastructure/ai/customer-turn';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { Question } from './plan-reply';

/** Thumbs up, OK hand, folded hands, heart and rose, in any skin tone. */
const ACKNOWLEDGEMENT_EMOJI = /^(?:[👍👌🙏❤🌹\s]|\p{Emoji_Modifier}|\uFE0F)+$/u;

/** The content types whose `text` the customer typed. That of a contact card, a cart or a form is never sent. */
const TYPED_CONTENT_TYPES: MessageContentType[] = ['text', 'story', 'image', 'video', 'audio', 'document'];

function hasQuestionText({ contentType, text }: Message): boolean {
  return TYPED_CONTENT_TYPES.includes(contentType) && text !== '' && !ACKNOWLEDGEMENT_EMOJI.test(text);
}

function classifyMessage({ contentType, text, attachments }: Message): 'text' | 'acknowledgement' | 'unreadable' {
  if (contentType === 'sticker') return 'acknowledgement';
  const isStoryReply = contentType === 'story' && text.trim() !== '' && attachments.length === 0;
  if (contentType !== 'text' && !isStoryReply) return 'unreadable';
  return ACKNOWLEDGEMENT_EMOJI.test(text) ? 'acknowledgement' : 'text';
}

async function readTurnMessages({ conversation, assistantTurn, message }: PendingTurn): Promise<Stored<Message>[]> {
  const { ref, inboundSequence } = conversation;
  const messageCount = inboundSequence - assistantTurn.firstSequence + 1;
  if (messageCount === 1 && message?.inboundSequence === inboundSequence) return [message];
  const messages = getCollection(ref, MESSAGES).where('inboundSequence', '>=', assistantTurn.firstSequence);
  return readQuery(messages.orderBy('inboundSequence').limit(messageCount));
}

/** The last message that points at something decides: a quote sets the topic, and anything else clears it. */
async function readTopic(
  conversation: Stored<Conversation>,
  messages: Message[],
  now: Date,
): Promise<Pick<AssistantTopic, 'sourceIds' | 'adHeadline'> | null> {
  const isNewSubject = (message: Message): boolean =>
    Boolean(message.referral) || message.contentType === 'story' || classifyMessage(message) === 'unreadable';
  const message = messages.findLast((candidate) => candidate.quotedExternalId ?? isNewSubject(candidate));
  if (!message) return getCurrentTopic(conversation, now);
  if (!message.quotedExternalId || isNewSubject(message)) return null;
  const quotedMessage = await findMessageByExternalId(conversation.ref, { externalId: message.quotedExternalId });
  return { sourceIds: quotedMessage?.sources?.map(({ id }) => id) ?? quotedMessage?.sourceFaqIds ?? [] };
}

export async function readQuestion(pendingTurn: PendingTurn, now: Date): Promise<Question> {
  const messages = (await readTurnMessages(pendingTurn)).filter(({ contentType }) => contentType !== 'deleted');
  const messageClasses = messages.map(classifyMessage);
  const textMessages = messages.filter(hasQuestionText);
  const topic = await readTopic(pendingTurn.conversation, messages, now);
  return {
    texts: textMessages.map(({ text }) => text),
    messageIds: textMessages.map(({ id }) => id),
    adHeadline: messages.findLast(({ referral }) => referral)?.referral?.headline ?? topic?.adHeadline,
    topicSourceIds: topic?.sourceIds,
    openDraft: (await readRecordDraft(pendingTurn.project, pendingTurn.conversation))?.request,
    hasUnreadableContent: messageClasses.includes('unreadable'),
    isPreviousAnswerAcknowledged: messageClasses.includes('acknowledgement'),
  };
}

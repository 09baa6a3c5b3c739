import type { Message } from '../conversations/message';
import { MINUTE_MS } from '../durations';

/** Staff often type one answer as several messages. */
const REPLY_DURATION_MS = 2 * MINUTE_MS;

/** Identifies a question by any one of its customer messages. */
export interface QuestionKey {
  conversationId: string;
  messageId: string;
}

export interface UnansweredQuestion extends QuestionKey {
  question: string;
  /** Empty until an employee replies. */
  staffReply: string;
  /** ISO 8601. */
  askedAt: string;
}

/** The text of the first staff reply in `messages`, which are oldest first. */
export function findStaffReply(messages: Message[]): string {
  const replies = messages.filter(({ sender, text, template }) => sender === 'employee' && text !== '' && !template);
  const endTime = (replies[0]?.sentAt.getTime() ?? 0) + REPLY_DURATION_MS;
  return replies
    .filter(({ sentAt }) => sentAt.getTime() <= endTime)
    .map(({ text }) => text)
    .join('\n');
}

import { findStaffReply, type Message, type WithId } from '@tafaddal/domain';

interface FaqDraft {
  /** Undefined if no customer message precedes the answer among the loaded ones. */
  questionMessage: WithId<Message> | undefined;
  answer: string;
}

/** Pairs a customer's `message` with the staff reply after it, or a staff reply with the question before it. */
export function createFaqDraft(message: WithId<Message>, messages: WithId<Message>[]): FaqDraft {
  const index = messages.indexOf(message);
  if (message.sender === 'customer') return { questionMessage: message, answer: findStaffReply(messages.slice(index)) };
  const questionMessage = messages.slice(0, index).findLast(({ sender, text }) => sender === 'customer' && text !== '');
  return { questionMessage, answer: message.text };
}

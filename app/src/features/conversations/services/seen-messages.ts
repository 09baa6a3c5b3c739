import type { Message } from '@tafaddal/domain';

type SequencedMessage = Pick<Message, 'inboundSequence' | 'editedAt'>;

interface UnseenMessage {
  index: number;
  sequence: number;
}

/** The customer messages after `seenSequence`, in the order of their arrival. */
export function listUnseenMessages(messages: SequencedMessage[], seenSequence: number): UnseenMessage[] {
  return messages
    .map(({ inboundSequence }, index) => ({ index, sequence: inboundSequence ?? 0 }))
    .filter(({ sequence }) => sequence > seenSequence)
    .sort((first, second) => first.sequence - second.sequence);
}

/**
 * Returns the sequence up to which the member has seen `messages`. A message above the viewport counts too, unless it
 * was edited or delivered late: a reader does not look for a new message among the older ones.
 */
export function advanceSeenSequence(
  messages: SequencedMessage[],
  visibleIndices: number[],
  seenSequence: number,
): number {
  let advancedSequence = seenSequence;
  for (const { index, sequence } of listUnseenMessages(messages, seenSequence)) {
    const isLate = messages.slice(index).some(({ inboundSequence }) => (inboundSequence ?? Infinity) < sequence);
    const isPassed = index < Math.max(...visibleIndices) && !isLate && !messages[index]?.editedAt;
    if (!isPassed && !visibleIndices.includes(index)) break;
    advancedSequence = sequence;
  }
  return advancedSequence;
}

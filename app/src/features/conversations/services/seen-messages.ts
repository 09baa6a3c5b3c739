import type { Message } from '@tafaddal/domain';

type SequencedMessage = Pick<Message, 'inboundSequence' | 'editedAt'>;

interface UnseenMessage {
  /** Absent if the message is not loaded. */
  index?: number;
  sequence: number;
}

/** The customer messages after `seenSequence`, in the order of their arrival. */
export function listUnseenMessages(
  messages: SequencedMessage[],
  seenSequence: number,
  outOfOrderSequences: number[] = [],
): UnseenMessage[] {
  const loadedMessages = messages.map(({ inboundSequence }, index) => ({ index, sequence: inboundSequence ?? 0 }));
  const unloadedMessages = outOfOrderSequences
    .filter((sequence) => !loadedMessages.some((message) => message.sequence === sequence))
    .map((sequence) => ({ sequence }));
  return [...loadedMessages, ...unloadedMessages]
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
  outOfOrderSequences?: number[],
): number {
  let advancedSequence = seenSequence;
  for (const { index, sequence } of listUnseenMessages(messages, seenSequence, outOfOrderSequences)) {
    if (index === undefined) break;
    const isLate = messages.slice(index).some(({ inboundSequence }) => (inboundSequence ?? Infinity) < sequence);
    const isPassed = index < Math.max(...visibleIndices) && !isLate && !messages[index]?.editedAt;
    if (!isPassed && !visibleIndices.includes(index)) break;
    advancedSequence = sequence;
  }
  return advancedSequence;
}

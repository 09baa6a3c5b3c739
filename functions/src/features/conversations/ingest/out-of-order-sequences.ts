import type { Conversation } from '@tafaddal/domain';

const MAX_SEQUENCE_COUNT = 50;

/** Adds the next `inboundSequence`, and drops the answered ones and `editedSequence`, which no message has any more. */
export function extendOutOfOrderSequences(
  { outOfOrderSequences = [], answeredSequence, inboundSequence }: Conversation,
  editedSequence?: number,
): number[] {
  const sequences = outOfOrderSequences.filter(
    (sequence) => sequence > answeredSequence && sequence !== editedSequence,
  );
  return [...sequences, inboundSequence + 1].slice(-MAX_SEQUENCE_COUNT);
}

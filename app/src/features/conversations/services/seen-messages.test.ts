import { expect, it } from 'vitest';
import { advanceSeenSequence } from './seen-messages';

const REPLY = null;

it.each([
  { name: 'a visible message', sequences: [1, 2], visibleIndices: [0, 1], expected: 2 },
  { name: 'a message below the viewport', sequences: [1, 2, 3], visibleIndices: [0, 1], expected: 2 },
  { name: 'messages above a visible reply', sequences: [1, 2, 3, REPLY], visibleIndices: [3], expected: 3 },
  { name: 'a covered list', sequences: [1, 2], visibleIndices: [], expected: 1 },
  { name: 'a late delivery above the viewport', sequences: [3, 1, 2, 4], visibleIndices: [2, 3], expected: 2 },
  { name: 'an edit above the viewport', sequences: [2, REPLY, 3], editedIndex: 0, visibleIndices: [2], expected: 1 },
  { name: 'a visible edit', sequences: [2, REPLY], editedIndex: 0, visibleIndices: [0], expected: 2 },
  {
    name: 'a visible edit after an unseen message',
    sequences: [3, 2],
    editedIndex: 0,
    visibleIndices: [0],
    expected: 1,
  },
])('advances seenSequence=1 to $expected for $name', ({ sequences, editedIndex, visibleIndices, expected }) => {
  const messages = sequences.map((inboundSequence, index) => ({
    inboundSequence,
    editedAt: index === editedIndex ? new Date() : null,
  }));
  expect(advanceSeenSequence(messages, visibleIndices, 1)).toBe(expected);
});

it.each([
  { name: 'an edit that is not loaded', outOfOrderSequences: [3], expected: 2 },
  { name: 'a loaded edit that left a gap', outOfOrderSequences: [4], expected: 4 },
])('advances seenSequence=1 to $expected for $name', ({ outOfOrderSequences, expected }) => {
  const messages = [{ inboundSequence: 2 }, { inboundSequence: 4 }];
  expect(advanceSeenSequence(messages, [0, 1], 1, outOfOrderSequences)).toBe(expected);
});

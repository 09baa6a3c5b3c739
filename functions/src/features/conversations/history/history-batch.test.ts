import { expect, it } from 'vitest';
import { splitIntoBatches } from './history-batch';

it('splits long threads and long address books into small batches, and keeps every item in order', () => {
  const messages = Array.from({ length: 300 }, (_, index) => ({
    externalId: index,
    content: { text: 'ن'.repeat(4096) },
  }));
  const contacts = Array.from({ length: 250 }, (_, index) => ({ contact: { externalId: index }, messages: [] }));
  const batches = splitIntoBatches([{ contact: { externalId: 'long' }, messages }, ...contacts]);

  expect(Math.max(...batches.map((batch) => Buffer.byteLength(JSON.stringify(batch))))).toBeLessThan(120_000);
  expect(Math.max(...batches.map((batch) => batch.length))).toBe(100);
  expect(batches.flat().flatMap((thread) => thread.messages)).toEqual(messages);
  expect(batches.flat().slice(-250)).toEqual(contacts);
});

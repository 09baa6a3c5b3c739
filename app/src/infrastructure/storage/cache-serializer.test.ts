import { expect, it } from 'vitest';
import { deserializeCache, serializeCache } from './cache-serializer';

const NOW = Date.parse('2026-03-10T00:00Z');

function createEntry(queryHash, data, ageDays = 0) {
  return { queryHash, queryKey: [queryHash], state: { data, dataUpdatedAt: NOW - ageDays * 86_400_000 } };
}

function restoreEntries(queries) {
  const text = serializeCache({ timestamp: NOW, clientState: { queries } }, (queryHash) => queryHash === 'active');
  return deserializeCache(text).clientState.queries;
}

it('restores dates as dates and date-like text as text', () => {
  const data = { sentAt: new Date(NOW), text: '2026-03-10T00:00:00.000Z' };
  expect(restoreEntries([createEntry('message', data)])[0].state.data).toEqual(data);
});

it('keeps the first 50 items of a paged list', () => {
  const items = Array.from({ length: 2000 }, (_, index) => index);
  const [{ state }] = restoreEntries([createEntry('inbox', { items, hasMore: false })]);
  expect([state.data.items.length, state.data.items[0], state.data.hasMore]).toEqual([50, 0, true]);
});

it('drops entries older than 7 days unless they are active', () => {
  const entries = restoreEntries([createEntry('old', 1, 8), createEntry('recent', 2, 6), createEntry('active', 3, 8)]);
  expect(entries.map((entry) => entry.queryHash)).toEqual(['active', 'recent']);
});

it('drops the least recently used entries at the size limit', () => {
  const data = 'x'.repeat(250_000);
  const entries = restoreEntries([
    createEntry('older', data, 2),
    createEntry('newer', data, 1),
    createEntry('active', data, 3),
  ]);
  expect(entries.map((entry) => entry.queryHash)).toEqual(['active', 'newer']);
});

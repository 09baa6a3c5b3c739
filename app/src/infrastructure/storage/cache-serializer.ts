import { DAY_MS } from '@tafaddal/domain';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { parse, stringify } from 'superjson';

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;
const CACHE_MAX_LENGTH = 600_000;
const PAGED_ITEM_LIMIT = 50;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// The cache is saved after every change, and usually only one entry has new data.
const serializedData = new WeakMap<object, string>();

function truncatePages(data: object): object {
  if (!('hasMore' in data && 'items' in data && Array.isArray(data.items))) return data;
  return data.items.length > PAGED_ITEM_LIMIT ? { items: data.items.slice(0, PAGED_ITEM_LIMIT), hasMore: true } : data;
}

function serializeData(data: unknown): string {
  if (typeof data !== 'object' || data === null) return stringify(data);
  const text = serializedData.get(data) ?? stringify(truncatePages(data));
  serializedData.set(data, text);
  return text;
}

function deserializeData(text: string): unknown {
  const data = parse(text);
  if (typeof data === 'object' && data !== null) serializedData.set(data, text);
  return data;
}

/** Keeps the entries that are on screen, then the most recent ones, up to `CACHE_MAX_LENGTH` characters. */
export function serializeCache(client: PersistedClient, isActive: (queryHash: string) => boolean): string {
  const getLastUseTime = ({ queryHash, state }: PersistedQuery): number =>
    isActive(queryHash) ? client.timestamp : state.dataUpdatedAt;
  const candidates = client.clientState.queries
    .filter((query) => client.timestamp - getLastUseTime(query) < CACHE_MAX_AGE_MS)
    .sort((first, second) => getLastUseTime(second) - getLastUseTime(first));

  const queries: PersistedQuery[] = [];
  let remainingLength = CACHE_MAX_LENGTH;
  for (const query of candidates) {
    const data = serializeData(query.state.data);
    if (data.length > remainingLength) continue;
    remainingLength -= data.length;
    queries.push({
      ...query,
      state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
    });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Throws on corrupt `text`, which makes React Query discard the stored cache. */
export function deserializeCache(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  for (const { state } of client.clientState.queries) state.data = deserializeData(state.data as string);
  return client;
}

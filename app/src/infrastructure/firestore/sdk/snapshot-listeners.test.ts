import { QueryClient } from '@tanstack/react-query';
import { onSnapshot } from 'firebase/firestore';
import { expect, it, vi } from 'vitest';
import { connectListener } from '../listener-registry';
import { MEMBERSHIPS_KEY } from '../query-definition';
import { listenToQuery } from './snapshot-listeners';

vi.mock('firebase/firestore', () => ({ onSnapshot: vi.fn() }));

it.each([
  [MEMBERSHIPS_KEY, 'unavailable'],
  ['projects', undefined],
])(
  'a lost connection gives an entry under %s the error reason %s until it returns',
  async (rootKey, expectedReason) => {
    const client = new QueryClient();
    const queryKey = [rootKey, 'id'];
    const source = {
      firestore: { connect: async () => ({}) },
      listen: (_connection, observer) => listenToQuery({}, observer),
    };
    const snapshotObserver = new Promise((resolve) =>
      vi.mocked(onSnapshot).mockImplementation((_query, _options, observer) => resolve(observer)),
    );
    const result = client.fetchQuery({ queryKey, queryFn: (context) => connectListener(context, source) });
    const { next } = await snapshotObserver;
    const emitSnapshot = (fromCache: boolean) =>
      next({ metadata: { fromCache }, empty: false, docs: [], docChanges: () => [] });
    emitSnapshot(false);
    await result;

    emitSnapshot(true);
    expect(client.getQueryState(queryKey).error?.reason).toBe(expectedReason);
    expect(client.getQueryData(queryKey)).toBeDefined();

    emitSnapshot(false);
    expect(client.getQueryState(queryKey).error).toBeNull();
  },
);

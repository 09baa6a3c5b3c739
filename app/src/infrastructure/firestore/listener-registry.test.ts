import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  connectListener,
  loadNextPage,
  stopListenersWhenUnobserved,
  stopListenerUnlessObserved,
} from './listener-registry';

const queryKey = ['projects', 'shop', 'orders'];

function createSource({ isAnswering = true } = {}) {
  const client = new QueryClient();
  stopListenersWhenUnobserved(client);
  const openListeners = new Set();
  const loadMore = vi.fn();
  const listen = (_connection, observer) => {
    openListeners.add(observer);
    if (isAnswering) setTimeout(() => observer.onData(['server row']), 100);
    return { loadMore, unsubscribe: () => openListeners.delete(observer) };
  };
  const connect = vi.fn(async () => ({}));
  const options = { queryKey, queryFn: (context) => connectListener(context, { firestore: { connect }, listen }) };
  const mountScreen = () => new QueryObserver(client, options).subscribe(() => {});
  const startPrefetch = () => {
    void client.prefetchQuery(options);
    stopListenerUnlessObserved(client, queryKey);
  };
  return { client, connect, openListeners, loadMore, mountScreen, startPrefetch };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([true, false])('stops a prefetch that no screen observes, with isAnswering=%s', async (isAnswering) => {
  const { openListeners, mountScreen, startPrefetch } = createSource({ isAnswering });
  startPrefetch();
  await vi.advanceTimersByTimeAsync(0);
  expect(openListeners.size).toBe(1);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(openListeners.size).toBe(0);

  mountScreen();
  await vi.advanceTimersByTimeAsync(1);
  expect(openListeners.size).toBe(1);
});

it('passes the listener of a prefetch to the screen', async () => {
  const { openListeners, mountScreen, startPrefetch } = createSource();
  startPrefetch();
  await vi.advanceTimersByTimeAsync(0);
  const [prefetchListener] = openListeners;
  const unmountScreen = mountScreen();
  await vi.advanceTimersByTimeAsync(60_000);
  expect([...openListeners]).toEqual([prefetchListener]);

  unmountScreen();
  expect(openListeners.size).toBe(0);
});

it('starts the listener of cached data in a later task, and then replaces the data', async () => {
  const { client, openListeners, mountScreen } = createSource();
  client.setQueryData(queryKey, ['cached row']);
  mountScreen();
  expect(openListeners.size).toBe(0);
  await vi.advanceTimersByTimeAsync(200);
  expect(client.getQueryData(queryKey)).toEqual(['server row']);
});

it('loads the next page for a list that reaches the end of its cached rows before that task', async () => {
  const { client, openListeners, loadMore, mountScreen } = createSource();
  client.setQueryData(queryKey, ['cached row']);
  mountScreen();
  loadNextPage(client, queryKey);
  await vi.advanceTimersByTimeAsync(200);
  expect(loadMore).toHaveBeenCalledOnce();
  expect(openListeners.size).toBe(1);
});

it('keeps cached data when the SDK fails to load, and listens on the next fetch', async () => {
  const { client, connect, mountScreen } = createSource();
  connect.mockRejectedValue(new Error('Loading module failed'));
  client.setQueryData(queryKey, ['cached row']);
  mountScreen();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(client.getQueryState(queryKey)).toMatchObject({ data: ['cached row'], error: { reason: 'unavailable' } });

  connect.mockResolvedValue({});
  void client.refetchQueries({ queryKey });
  await vi.advanceTimersByTimeAsync(200);
  expect(client.getQueryData(queryKey)).toEqual(['server row']);
});

it.each(['unmounts', 'loses its entry'])('starts no listener for a screen that %s before that task', async (event) => {
  const { client, openListeners, mountScreen } = createSource();
  client.setQueryData(queryKey, ['cached row']);
  const unmountScreen = mountScreen();
  if (event === 'unmounts') unmountScreen();
  else client.removeQueries({ queryKey });
  await vi.advanceTimersByTimeAsync(200);
  expect(openListeners.size).toBe(0);
});

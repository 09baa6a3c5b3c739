import { OperationError, SECOND_MS } from '@tafaddal/domain';
import type { QueryClient, QueryFunctionContext, QueryKey } from '@tanstack/react-query';
import { toOperationError } from '../api/operation-error';
import { updateCachedCopies } from './cached-copies';
import { MEMBERSHIPS_KEY } from './query-definition';
import type { SnapshotObserver } from './snapshot-listeners';

interface Listener {
  unsubscribe(): void;
  loadMore?(): void;
}

export type StartListener<Data> = (observer: SnapshotObserver<Data>) => Listener;

const PREFETCH_TIMEOUT_MS = 10 * SECOND_MS;

/** One listener per React Query entry, shared by all of the entry's observers. */
const listenersByEntry = new WeakMap<object, Listener>();

export function hasListener(entry: object): boolean {
  return listenersByEntry.has(entry);
}

function stopListener(entry: object): void {
  listenersByEntry.get(entry)?.unsubscribe();
  listenersByEntry.delete(entry);
}

export function loadNextPage(client: QueryClient, queryKey: QueryKey): void {
  const entry = client.getQueryCache().find({ queryKey });
  if (entry) listenersByEntry.get(entry)?.loadMore?.();
}

export function stopListenersWhenUnobserved(client: QueryClient): void {
  client.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed' || (type === 'observerRemoved' && query.getObserversCount() === 0)) stopListener(query);
  });
}

/** Ends a prefetch whose screen has not mounted within `PREFETCH_TIMEOUT_MS`. */
export function stopListenerUnlessObserved(client: QueryClient, queryKey: QueryKey): void {
  setTimeout(() => {
    const entry = client.getQueryCache().find({ queryKey });
    if (entry?.getObserversCount() !== 0) return;
    void entry.cancel({ revert: true });
    stopListener(entry);
  }, PREFETCH_TIMEOUT_MS);
}

/** Deletes the data at `queryKey` and below it, such as a conversation and its messages. */
function evictEntries(client: QueryClient, queryKey: QueryKey, error: OperationError): void {
  for (const entry of client.getQueryCache().findAll({ queryKey })) {
    stopListener(entry);
    entry.setState({ status: 'error', error, data: undefined });
  }
  // A denial means that access may have changed. The snapshot that says so can be held back when a listener is denied
  // by the same commit, so the memberships listener is restarted.
  if (queryKey[0] !== MEMBERSHIPS_KEY) void client.invalidateQueries({ queryKey: [MEMBERSHIPS_KEY] });
}

/** Calls `startListener` in a later task, or on the first `loadMore` if that is earlier. */
function deferListener(startListener: () => Listener): Listener {
  let listener: Listener | undefined;
  const getListener = (): Listener => (listener ??= startListener());
  const timer = setTimeout(getListener);
  return {
    loadMore: () => getListener().loadMore?.(),
    unsubscribe() {
      clearTimeout(timer);
      listener?.unsubscribe();
    },
  };
}

/** A query function that resolves with the listener's first result and writes later results to the cache. */
export function connectListener<Data>(
  { client, queryKey, signal }: QueryFunctionContext,
  startListener: StartListener<Data>,
): Promise<Data> {
  const entry = client.getQueryCache().build(client, { queryKey });
  stopListener(entry);
  signal.addEventListener('abort', () => stopListener(entry));

  return new Promise((resolve, reject) => {
    const observer: SnapshotObserver<Data> = {
      onData(data) {
        client.setQueryData(queryKey, data);
        updateCachedCopies(client, queryKey, hasListener);
        resolve(data);
      },
      onUnreachable() {
        reject(new OperationError('unavailable', `Firestore is unreachable for queryKey=${entry.queryHash}`));
      },
      onError(cause) {
        const error = toOperationError(cause);
        stopListener(entry);
        if (error.reason === 'permission_denied') evictEntries(client, queryKey, error);
        else entry.setState({ status: 'error', error });
        reject(error);
      },
    };
    // The SDK starts a listener in microtasks, which would delay the paint of cached data.
    const isCached = entry.state.data !== undefined;
    listenersByEntry.set(entry, isCached ? deferListener(() => startListener(observer)) : startListener(observer));
  });
}

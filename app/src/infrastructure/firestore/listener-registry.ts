import { OperationError, SECOND_MS } from '@tafaddal/domain';
import type { QueryClient, QueryFunctionContext, QueryKey } from '@tanstack/react-query';
import { toOperationError } from '../api/operation-error';
import type { LazyFirestore } from '../firebase/firebase-client';
import { updateCachedCopies } from './cached-copies';
import { MEMBERSHIPS_KEY } from './query-definition';
import type { FirestoreConnection, Listener } from './sdk/firestore-connection';
import type { SnapshotObserver } from './sdk/snapshot-listeners';

export interface ListenerSource<Data> {
  firestore: LazyFirestore;
  listen(connection: FirestoreConnection, observer: SnapshotObserver<Data>): Listener;
}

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

/** Listens once the SDK has loaded. With `isDeferred`, loading begins in a later task. */
export function startListener<Data>(
  source: ListenerSource<Data>,
  observer: SnapshotObserver<Data>,
  { isDeferred = false } = {},
): Listener {
  let listener: Listener | undefined;
  let isStopped = false;
  let isLoadMoreRequested = false;

  async function listen(): Promise<void> {
    try {
      if (isDeferred) await new Promise((resolve) => setTimeout(resolve));
      const connection = await source.firestore.connect();
      if (isStopped) return;
      listener = source.listen(connection, observer);
      if (isLoadMoreRequested) listener.loadMore?.();
    } catch (error) {
      if (!isStopped) observer.onError(error);
    }
  }

  void listen();
  return {
    loadMore() {
      isLoadMoreRequested = true;
      listener?.loadMore?.();
    },
    unsubscribe() {
      isStopped = true;
      listener?.unsubscribe();
    },
  };
}

/** A query function that resolves with the listener's first result and writes later results to the cache. */
export function connectListener<Data>(
  { client, queryKey, signal }: QueryFunctionContext,
  source: ListenerSource<Data>,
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
        const error = new OperationError('unavailable', `Firestore is unreachable for queryKey=${entry.queryHash}`);
        // This entry's error shows the offline banner. On a paged entry, the refetch after an error would drop pages.
        if (queryKey[0] === MEMBERSHIPS_KEY) entry.setState({ status: 'error', error });
        reject(error);
      },
      onError(cause) {
        const error = toOperationError(cause);
        stopListener(entry);
        if (error.reason === 'permission_denied') evictEntries(client, queryKey, error);
        else entry.setState({ status: 'error', error });
        reject(error);
      },
    };
    // Loading the SDK and starting a listener would delay the paint of cached data.
    const isCached = entry.state.data !== undefined;
    listenersByEntry.set(entry, startListener(source, observer, { isDeferred: isCached }));
  });
}

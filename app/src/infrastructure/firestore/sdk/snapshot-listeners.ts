import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';

export interface SnapshotObserver<Data> {
  onData(data: Data): void;
  /** The server cannot be reached. The listener stays open and delivers data when it can. */
  onUnreachable(): void;
  /** The listener has ended. */
  onError(error: unknown): void;
}

export interface QueryResult<Item> {
  items: Item[];
  lastDocument: QueryDocumentSnapshot<Item> | undefined;
}

// Without metadata changes, a server result that equals the SDK's in-memory result would raise no event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Delivers null for a document that does not exist. */
export function listenToDocument<Item>(
  reference: DocumentReference<Item>,
  observer: SnapshotObserver<Item | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (snapshot.metadata.fromCache && !snapshot.exists()) observer.onUnreachable();
      else observer.onData(snapshot.data() ?? null);
    },
    error: observer.onError,
  });
}

/** Unchanged documents keep their object identity between results, so memoized rows do not render again. */
export function listenToQuery<Item>(query: Query<Item>, observer: SnapshotObserver<QueryResult<Item>>): Unsubscribe {
  const items: Item[] = [];
  let hasServerResult = false;
  return onSnapshot(query, LISTEN_OPTIONS, {
    next(snapshot) {
      for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
        if (type !== 'added') items.splice(oldIndex, 1);
        if (type !== 'removed') items.splice(newIndex, 0, doc.data());
      }
      hasServerResult ||= !snapshot.metadata.fromCache;
      // A result from the SDK's memory can be partial, so it must not replace the persisted one.
      if (!snapshot.metadata.fromCache) observer.onData({ items: [...items], lastDocument: snapshot.docs.at(-1) });
      else if (snapshot.empty || hasServerResult) observer.onUnreachable();
    },
    error: observer.onError,
  });
}

// The entry of the chunk that holds the Firestore SDK. Only `createFirebaseClient` imports values from this directory.
import type { FirebaseApp } from 'firebase/app';
import { getDoc, initializeFirestore, updateDoc, type FirestoreSettings, type Unsubscribe } from 'firebase/firestore';
import type { DocumentReference } from '../query-builder';
import type { QueryDefinition } from '../query-definition';
import { convertQuery, convertReference } from './convert-query';
import { listenToPages, type PagedData } from './paged-listener';
import { listenToDocument, listenToQuery, type SnapshotObserver } from './snapshot-listeners';

export interface Listener {
  unsubscribe: Unsubscribe;
  loadMore?(): void;
}

export interface FirestoreConnection {
  listenToDocument<Item>(reference: DocumentReference<Item>, observer: SnapshotObserver<Item | null>): Listener;
  listenToQuery<Item>(definition: QueryDefinition<Item>, observer: SnapshotObserver<Item[]>): Listener;
  listenToPages<Item extends { id: string }>(
    definition: QueryDefinition<Item>,
    observer: SnapshotObserver<PagedData<Item>>,
  ): Listener;
  readDocument<Item>(reference: DocumentReference<Item>): Promise<Item | undefined>;
  updateDocument<Item>(reference: DocumentReference<Item>, changes: Partial<Item>): Promise<void>;
}

export function createConnection(app: FirebaseApp, settings: FirestoreSettings): FirestoreConnection {
  const firestore = initializeFirestore(app, settings);
  return {
    listenToDocument: (reference, observer) => ({
      unsubscribe: listenToDocument(convertReference(firestore, reference), observer),
    }),
    listenToQuery: (definition, observer) => ({
      unsubscribe: listenToQuery(convertQuery(firestore, definition), {
        ...observer,
        onData: ({ items }) => observer.onData(items),
      }),
    }),
    listenToPages: (definition, observer) =>
      listenToPages(convertQuery(firestore, definition), definition.limit, observer),
    readDocument: async (reference) => (await getDoc(convertReference(firestore, reference))).data(),
    updateDocument: (reference, changes) => updateDoc(convertReference(firestore, reference), changes),
  };
}

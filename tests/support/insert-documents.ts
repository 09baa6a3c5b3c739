import type { CollectionReference } from 'firebase-admin/firestore';

/** Creates `documents` in one batch. A document without `id` gets a random one. */
export function insertDocuments(collection: CollectionReference, documents: { id?: string }[]) {
  const batch = collection.firestore.batch();
  for (const { id, ...fields } of documents) batch.create(id ? collection.doc(id) : collection.doc(), fields);
  return batch.commit();
}

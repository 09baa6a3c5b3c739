import {
  FieldPath,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { createConverter } from './converter';

export type DocumentRef<Data extends DocumentData> = DocumentReference<Data, Data>;

export interface CollectionDefinition<Data> {
  name: string;
  /** Type-level only; never set at run time. */
  data?: Data;
}

/** The database for a root collection, or the document that holds a subcollection. */
type Parent = Pick<Firestore, 'collection'>;

export function defineCollection<Data extends DocumentData>(name: string): CollectionDefinition<Data> {
  return { name };
}

export function getCollection<Data extends DocumentData>(
  parent: Parent,
  { name }: CollectionDefinition<Data>,
): CollectionReference<Data, Data> {
  return parent.collection(name).withConverter(createConverter<Data>()) as CollectionReference<Data, Data>;
}

export function getCollectionGroup<Data extends DocumentData>(
  db: Firestore,
  { name }: CollectionDefinition<Data>,
): Query<Data, Data> {
  return db.collectionGroup(name).withConverter(createConverter<Data>()) as Query<Data, Data>;
}

/** The documents of `definition` at any depth below `ancestor`, in the order of their paths. */
export function getDescendants<Data extends DocumentData>(
  ancestor: Pick<DocumentReference, 'firestore' | 'path'>,
  definition: CollectionDefinition<Data>,
): Query<Data, Data> {
  // Paths compare by segment, and `!` sorts before every character of an id.
  return getCollectionGroup(ancestor.firestore, definition)
    .orderBy(FieldPath.documentId())
    .startAt(ancestor.path)
    .endBefore(`${ancestor.path}!`);
}

/** Without `id`, the reference has a new random id. */
export function getDocumentRef<Data extends DocumentData>(
  parent: Parent,
  definition: CollectionDefinition<Data>,
  id?: string,
): DocumentRef<Data> {
  const collection = getCollection(parent, definition);
  return id === undefined ? collection.doc() : collection.doc(id);
}

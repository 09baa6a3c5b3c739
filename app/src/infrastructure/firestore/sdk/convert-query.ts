import {
  and,
  collection,
  collectionGroup,
  doc,
  limit,
  or,
  orderBy,
  query,
  Timestamp,
  where,
  type DocumentData,
  type DocumentReference as SdkDocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Query as SdkQuery,
  type QueryFilterConstraint,
} from 'firebase/firestore';
import type { DocumentReference, Filter } from '../query-builder';
import type { QueryDefinition } from '../query-definition';

/** Adds the document id and converts `Timestamp` fields to `Date`. No readable document nests a timestamp. */
function createConverter<Item>(): FirestoreDataConverter<Item> {
  return {
    toFirestore: (data) => data as DocumentData,
    fromFirestore(snapshot) {
      const data: DocumentData = { ...snapshot.data(), id: snapshot.id };
      for (const [field, value] of Object.entries(data)) {
        if (value instanceof Timestamp) data[field] = value.toDate();
      }
      return data as Item;
    },
  };
}

function convertFilter(filter: Filter): QueryFilterConstraint {
  if (filter.type === 'where') return where(filter.field, filter.operator, filter.value);
  return (filter.type === 'and' ? and : or)(...filter.filters.map(convertFilter));
}

export function convertReference<Item>(
  firestore: Firestore,
  { path }: DocumentReference<Item>,
): SdkDocumentReference<Item> {
  return doc(firestore, path).withConverter(createConverter<Item>());
}

/** The result includes the limit of `definition`. */
export function convertQuery<Item>(firestore: Firestore, definition: QueryDefinition<Item>): SdkQuery<Item> {
  const { type, path, constraints } = definition.query;
  const source = type === 'collection' ? collection(firestore, path) : collectionGroup(firestore, path);
  const filters = constraints.filter((constraint) => constraint.type !== 'orderBy');
  const orders = constraints.filter((constraint) => constraint.type === 'orderBy');
  return query(
    source.withConverter(createConverter<Item>()),
    and(...filters.map(convertFilter)),
    ...orders.map(({ field, direction }) => orderBy(field, direction)),
    limit(definition.limit),
  );
}

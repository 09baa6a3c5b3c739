// References and queries as plain data, so that a screen finds its cached result before the Firestore SDK has loaded.
// The functions have the names and the meaning of the SDK's; sdk/convert-query.ts makes the SDK's objects from them.
import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';
import type { LazyFirestore } from '../firebase/firebase-client';

export type Filter =
  { type: 'where'; field: string; operator: WhereFilterOp; value: unknown } | { type: 'and' | 'or'; filters: Filter[] };

interface Order {
  type: 'orderBy';
  field: string;
  direction: OrderByDirection;
}

interface Reference<Item> {
  firestore: LazyFirestore;
  path: string;
  /** Never set; it carries the type of the documents. */
  itemType?: Item;
}

export interface DocumentReference<Item> extends Reference<Item> {
  type: 'document';
}

export interface Query<Item> extends Reference<Item> {
  type: 'collection' | 'collectionGroup';
  constraints: (Filter | Order)[];
}

type Parent = LazyFirestore | Reference<unknown>;

function createReference<Item>(parent: Parent, segments: string[]): Reference<Item> {
  if (!('path' in parent)) return { firestore: parent, path: segments.join('/') };
  return { firestore: parent.firestore, path: [parent.path, ...segments].join('/') };
}

export function doc<Item>(parent: Parent, ...segments: string[]): DocumentReference<Item> {
  return { ...createReference(parent, segments), type: 'document' };
}

export function collection<Item>(parent: Parent, ...segments: string[]): Query<Item> {
  return { ...createReference(parent, segments), type: 'collection', constraints: [] };
}

export function collectionGroup<Item>(firestore: LazyFirestore, collectionId: string): Query<Item> {
  return { firestore, path: collectionId, type: 'collectionGroup', constraints: [] };
}

export function query<Item>(source: Query<Item>, ...constraints: (Filter | Order)[]): Query<Item> {
  return { ...source, constraints: [...source.constraints, ...constraints] };
}

export function where(field: string, operator: WhereFilterOp, value: unknown): Filter {
  return { type: 'where', field, operator, value };
}

export function and(...filters: Filter[]): Filter {
  return { type: 'and', filters };
}

export function or(...filters: Filter[]): Filter {
  return { type: 'or', filters };
}

export function orderBy(field: string, direction: OrderByDirection = 'asc'): Order {
  return { type: 'orderBy', field, direction };
}

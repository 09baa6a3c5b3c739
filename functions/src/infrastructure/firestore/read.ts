import { OperationError, type WithId } from '@tafaddal/domain';
import DataLoader from 'dataloader';
import type { DocumentData, DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import { createConverter } from './converter';
import type { DocumentRef } from './references';

/** A document's fields with its id and reference. Never write it back as a whole. */
export type Stored<Data extends DocumentData> = WithId<Data> & { ref: DocumentRef<Data> };

const transactionLoaders = new WeakMap<Transaction, DataLoader<DocumentRef<DocumentData>, DocumentSnapshot>>();

/**
 * Concurrent reads of one transaction share a request. Otherwise the SDK sends the others only after the first has
 * returned the transaction's id. Nothing is cached, because a retry reuses the `Transaction` object.
 */
function getSnapshot<Data extends DocumentData>(
  ref: DocumentRef<Data>,
  transaction: Transaction,
): Promise<DocumentSnapshot<Data, Data>> {
  const loader =
    transactionLoaders.get(transaction) ?? new DataLoader((refs) => transaction.getAll(...refs), { cache: false });
  transactionLoaders.set(transaction, loader);
  return loader.load(ref) as Promise<DocumentSnapshot<Data, Data>>;
}

export function toStored<Data extends DocumentData>(snapshot: DocumentSnapshot<Data, Data>): Stored<Data> | null {
  const data = snapshot.data();
  return data ? { ...data, id: snapshot.id, ref: snapshot.ref } : null;
}

export async function readDocument<Data extends DocumentData>(
  ref: DocumentRef<Data>,
  transaction?: Transaction,
): Promise<Stored<Data> | null> {
  return toStored(await (transaction ? getSnapshot(ref, transaction) : ref.get()));
}

/** Throws `not_found` if the document does not exist. */
export async function requireDocument<Data extends DocumentData>(
  ref: DocumentRef<Data>,
  transaction?: Transaction,
): Promise<Stored<Data>> {
  const document = await readDocument(ref, transaction);
  if (!document) throw new OperationError('not_found', `id=${ref.id} does not exist in ${ref.parent.id}`);
  return document;
}

type StoredTuple<Types extends DocumentData[]> = { [Index in keyof Types]: Stored<Types[Index]> | null };

/** Reads `refs` in one round trip. */
export async function readDocuments<Types extends DocumentData[]>(
  refs: [...{ [Index in keyof Types]: DocumentRef<Types[Index]> }],
  transaction?: Transaction,
): Promise<StoredTuple<Types>> {
  const [firstRef] = refs;
  const snapshots = transaction
    ? await Promise.all(refs.map((ref) => getSnapshot(ref, transaction)))
    : ((await firstRef?.firestore.getAll(...refs)) ?? []);
  return snapshots.map(toStored) as StoredTuple<Types>;
}

export async function readQuery<Data extends DocumentData>(
  query: Query<Data, Data>,
  transaction?: Transaction,
): Promise<Stored<Data>[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.flatMap((snapshot) => toStored(snapshot) ?? []);
}

/** `Query.select` alone would drop the converter. */
export function selectFields<Data extends DocumentData, Field extends keyof Data & string>(
  query: Query<Data, Data>,
  fields: Field[],
): Query<Pick<Data, Field>, Pick<Data, Field>> {
  return query.select(...fields).withConverter(createConverter()) as Query<Pick<Data, Field>, Pick<Data, Field>>;
}

export async function countDocuments<Data extends DocumentData>(
  query: Query<Data, Data>,
  transaction?: Transaction,
): Promise<number> {
  const snapshot = await (transaction ? transaction.get(query.count()) : query.count().get());
  return snapshot.data().count;
}

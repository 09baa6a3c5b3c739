import { Timestamp, type DocumentData, type FirestoreDataConverter } from 'firebase-admin/firestore';

function convertTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]));
}

/** Types a document as `Data`, whose instants are `Date`s. */
export function createConverter<Data>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: unknown) => data as DocumentData,
    fromFirestore: (snapshot) => convertTimestamps(snapshot.data()) as Data,
  };
}

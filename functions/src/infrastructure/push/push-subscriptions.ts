import type { ParsedOperationInput } from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readQuery, type Stored } from '../firestore/read';
import { defineCollection, getCollection, getDocumentRef, type DocumentRef } from '../firestore/references';
import { createHashedId } from '../hash';

export type PushSubscription = ParsedOperationInput<'savePushSubscription'> & { userId: string; savedAt: Date };

const PUSH_SUBSCRIPTIONS = defineCollection<PushSubscription>('pushSubscriptions');

/** The id derives from `endpoint` alone, so a shared device belongs to the user who saved it last. */
export function getPushSubscriptionRef(db: Firestore, endpoint: string): DocumentRef<PushSubscription> {
  return getDocumentRef(db, PUSH_SUBSCRIPTIONS, createHashedId(endpoint));
}

export function readPushSubscriptions(
  db: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<Stored<PushSubscription>[]> {
  return readQuery(getCollection(db, PUSH_SUBSCRIPTIONS).where('userId', '==', userId), transaction);
}

/** Stops push to every device of `userId`. Reads and then writes, so it must follow the transaction's other reads. */
export async function deletePushSubscriptions(db: Firestore, userId: string, transaction: Transaction): Promise<void> {
  for (const { ref } of await readPushSubscriptions(db, userId, transaction)) transaction.delete(ref);
}

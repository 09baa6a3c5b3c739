import { OperationError, type Member, type User, type WithId } from '@tafaddal/domain';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { MEMBERS, USERS } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getCollectionGroup } from '@server/infrastructure/firestore/references';

export function createUser(profile: Pick<User, 'email' | 'displayName' | 'locale'>, now: Date): User {
  return {
    ...profile,
    lastProjectId: null,
    notificationSettings: { waitAlerts: true, waitAlertEmails: true },
    deletionScheduledAt: null,
    createdAt: now,
  };
}

export async function findUserByEmail(
  { db, transaction }: { db: Firestore; transaction?: Transaction },
  email: string,
): Promise<Stored<User> | null> {
  const [user] = await readQuery(getCollection(db, USERS).where('email', '==', email).limit(1), transaction);
  return user ?? null;
}

export function getMembershipsQuery(db: Firestore, userId: string): Query<Member, Member> {
  return getCollectionGroup(db, MEMBERS).where('userId', '==', userId);
}

export function assertNoPendingDeletion(user: WithId<User>): void {
  if (user.deletionScheduledAt) {
    throw new OperationError('account_deletion_pending', `userId=${user.id} is scheduled for deletion`);
  }
}

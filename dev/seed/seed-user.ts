import type { User } from '@tafaddal/domain';
import { createUser } from '@tafaddal/functions/src/features/auth/users';
import { USERS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { Firestore } from 'firebase-admin/firestore';

/** Writes the document that a first sign-in and the name form would produce. */
export async function seedUser(
  db: Firestore,
  userId: string,
  profile: Pick<User, 'email' | 'displayName' | 'locale'>,
): Promise<void> {
  await getDocumentRef(db, USERS, userId).create(createUser(profile, new Date()));
}

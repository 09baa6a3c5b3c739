import { getSessionVersion, type SessionVersioned, type WithId } from '@tafaddal/domain';
import type { Auth } from 'firebase-admin/auth';
import { readQuery } from '@server/infrastructure/firestore/read';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { deletePushSubscriptions } from '@server/infrastructure/push/push-subscriptions';
import { getMembershipsQuery } from './users';

/** A custom token's claims belong to its session: every refreshed ID token keeps them. */
export function createSessionToken(auth: Auth, user: WithId<SessionVersioned>): Promise<string> {
  return auth.createCustomToken(user.id, { sessionVersion: getSessionVersion(user) });
}

export const signOutEverywhere = defineMutation('signOutEverywhere', async ({ db, user, transaction }) => {
  const memberships = await readQuery(getMembershipsQuery(db, user.id), transaction);
  await deletePushSubscriptions(db, user.id, transaction);
  const sessionVersion = getSessionVersion(user) + 1;
  transaction.update(user.ref, { sessionVersion });
  // Rules and operations read the member document anyway, so its copy makes the check free.
  for (const member of memberships) transaction.update(member.ref, { sessionVersion });
});

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { ROOT_DIRECTORY } from '@tafaddal/dev/paths';
import { doc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CLAIMS, EMPLOYEE_GRANTS, EVERYONE, USERS } from '../support/principals';
import { PATH_MATRIX } from './path-matrix';

export const RULES = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');

const PROFILE = {
  displayName: 'سلمى',
  locale: 'ar',
  lastProjectId: null,
  notificationSettings: { waitAlerts: true, waitAlertEmails: true },
  deletionScheduledAt: null,
};

const INVITATION = { ...EMPLOYEE_GRANTS.all, userId: null, role: 'employee', status: 'invited', invitedBy: 'owner' };
// The stored grant is empty, to prove that an owner's access comes from the role alone.
const OWNER_MEMBER = { role: 'owner', status: 'active', permissions: [], inboxScope: 'assigned', channelIds: [] };

/** A principal's user id is its name. */
export const DOCUMENTS = Object.fromEntries([
  ...PATH_MATRIX.map((row) => [row.path, row.data ?? {}]),
  ...USERS.map((userId) => [`users/${userId}`, { ...PROFILE, ...CLAIMS[userId], email: `${userId}@example.com` }]),
  ...Object.entries(EMPLOYEE_GRANTS).map(([userId, grant]) => [
    `projects/shop/members/${userId}`,
    { ...grant, ...CLAIMS[userId], userId, role: 'employee', status: 'active' },
  ]),
  ['projects/shop/members/owner', { ...OWNER_MEMBER, userId: 'owner' }],
  ['projects/other/members/otherOwner', { ...OWNER_MEMBER, userId: 'otherOwner' }],
  [
    'projects/shop/members/openInvitation',
    { ...INVITATION, invitedEmail: 'invited@example.com', expiresAt: new Date('2999-01-01') },
  ],
  [
    'projects/shop/members/oldInvitation',
    { ...INVITATION, invitedEmail: 'expiredInvitation@example.com', expiresAt: new Date(0) },
  ],
]);

// An update of a missing document fails with `not-found` only after the rules have allowed it.
const RESULTS_BY_ERROR_CODE = { 'permission-denied': 'denied', 'not-found': 'allowed' };

/** One request, which every principal sends. */
export interface RulesCase {
  name: string;
  allowed: string[];
  send(client: { firestore: Firestore; userId: string }): Promise<unknown>;
}

/** Loads `rules` and the documents into a Firestore project of their own. */
export async function startRulesEnvironment(rules = RULES) {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: { rules },
  });
  await environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [documentPath, data] of Object.entries(DOCUMENTS)) batch.set(doc(firestore, documentPath), data);
    return batch.commit();
  });

  const clients = EVERYONE.map((name) => {
    const userId = { authAccountOnly: 'openInvitation', revokedSession: 'all' }[name] ?? name;
    const email = `${name === 'authAccountOnly' ? 'invited' : userId}@example.com`;
    const context =
      name === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, { email, email_verified: true, ...CLAIMS[name] });
    return { name, userId, firestore: context.firestore() };
  });

  /** Describes each principal whose result differs from `allowed`. */
  async function findMismatches({ allowed, send }: RulesCase) {
    const mismatches = await Promise.all(
      clients.map(async (client) => {
        const result = await send(client).then(
          () => 'allowed',
          (error) => RESULTS_BY_ERROR_CODE[error.code] ?? Promise.reject(error),
        );
        const expected = allowed.includes(client.name) ? 'allowed' : 'denied';
        return result === expected ? [] : [`${client.name} was ${result}`];
      }),
    );
    return mismatches.flat();
  }

  return { findMismatches, stop: () => environment.cleanup() };
}

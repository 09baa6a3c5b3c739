import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { MINUTE_MS, type Locale, type OperationInput, type OperationName } from '@tafaddal/domain';
import { DEV_API_KEY } from '../../../dev/ports';
import { seedUser } from '../../../dev/seed/seed-user';
import type { StackClient } from '../../../dev/stack-client';

export interface UserOptions {
  email?: string;
  displayName?: string;
  locale?: Locale;
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Returns an address that no other test uses. */
export function createEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@tafaddal.test`;
}

/** Signs an existing user in without a mailed code. */
async function createSession(stack: StackClient, userId: string) {
  const tokens = await stack.signInWithCustomToken(await stack.auth.createCustomToken(userId));
  const { email, displayName, locale } = (await stack.db.doc(`users/${userId}`).get()).data() as Required<UserOptions>;
  const user = {
    userId,
    email,
    displayName,
    locale,
    tokens,
    /** The default `projectId` of `call`. */
    projectId: undefined as string | undefined,
    call<Name extends OperationName>(name: Name, input: Partial<OperationInput<Name>> = {}) {
      return stack.callOperation(name, { projectId: user.projectId, ...input } as OperationInput<Name>, tokens.idToken);
    },
  };
  return user;
}

export async function createUser(stack: StackClient, options: UserOptions = {}) {
  const { email = createEmail(), displayName = 'ليلى الحوراني', locale = 'ar' } = options;
  const userId = randomUUID();
  await seedUser(stack.db, userId, { email, displayName, locale });
  return createSession(stack, userId);
}

/** The stored session and language of a device where `user` has signed in before. */
export function createStorageState(stack: StackClient, user: TestUser) {
  const { idToken: accessToken, refreshToken } = user.tokens;
  const authUser = {
    uid: user.userId,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { accessToken, refreshToken, expirationTime: Date.now() + 30 * MINUTE_MS },
  };
  const localStorage = [
    { name: `firebase:authUser:${DEV_API_KEY}:[DEFAULT]`, value: JSON.stringify(authUser) },
    { name: 'preferences.locale', value: user.locale },
  ];
  return { cookies: [], origins: [{ origin: stack.urls.app, localStorage }] };
}

export async function signIn(stack: StackClient, page: Page, user: TestUser, path = '/') {
  await page.context().setStorageState(createStorageState(stack, user));
  await page.goto(stack.urls.app + path);
}

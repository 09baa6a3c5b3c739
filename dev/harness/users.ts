import type { BrowserContext, Page } from '@playwright/test';
import {
  MINUTE_MS,
  type Locale,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@tafaddal/domain';
import { randomUUID } from 'node:crypto';
import { DEV_API_KEY } from '../ports';
import { seedUser } from '../seed/seed-user';
import type { SessionTokens, StackClient } from '../stack-client';

export interface UserOptions {
  email?: string;
  displayName?: string;
  locale?: Locale;
}

export interface TestUser extends Required<UserOptions> {
  userId: string;
  tokens: SessionTokens;
  /** The default `projectId` of `call`. */
  projectId: string | undefined;
  call<Name extends OperationName>(name: Name, input?: Partial<OperationInput<Name>>): Promise<OperationOutput<Name>>;
}

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** Returns an address that no other test uses. */
export function createEmail(prefix = 'user'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@tafaddal.test`;
}

/** Signs an existing user in without a mailed code. */
async function createSession(stack: StackClient, userId: string): Promise<TestUser> {
  const tokens = await stack.signInWithCustomToken(await stack.auth.createCustomToken(userId));
  const { email, displayName, locale } = (await stack.db.doc(`users/${userId}`).get()).data() as Required<UserOptions>;
  const user: TestUser = {
    userId,
    email,
    displayName,
    locale,
    tokens,
    projectId: undefined,
    call<Name extends OperationName>(name: Name, input: Partial<OperationInput<Name>> = {}) {
      return stack.callOperation(name, { projectId: user.projectId, ...input } as OperationInput<Name>, tokens.idToken);
    },
  };
  return user;
}

export async function createUser(stack: StackClient, options: UserOptions = {}): Promise<TestUser> {
  const { email = createEmail(), displayName = 'ليلى الحوراني', locale = 'ar' } = options;
  const userId = randomUUID();
  await seedUser(stack.db, userId, { email, displayName, locale });
  return createSession(stack, userId);
}

/** The stored session and language of a device where `user` has signed in before. */
export function createStorageState(stack: StackClient, user: TestUser): StorageState {
  const { idToken: accessToken, refreshToken } = user.tokens;
  const authUser = {
    uid: user.userId,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { accessToken, refreshToken, expirationTime: Date.now() + 30 * MINUTE_MS },
  };
  const localStorage = [
    { name: `firebase:authUser:${DEV_API_KEY}:[DEFAULT]`, value: JSON.stringify(authUser) },
    { name: 'signIn', value: JSON.stringify({ state: { deviceToken: randomUUID() }, version: 0 }) },
    { name: 'preferences.locale', value: user.locale },
  ];
  return { cookies: [], origins: [{ origin: stack.urls.app, localStorage }] };
}

export async function signIn(stack: StackClient, page: Page, user: TestUser, path = '/'): Promise<void> {
  await page.context().setStorageState(createStorageState(stack, user));
  await page.goto(stack.urls.app + path);
}

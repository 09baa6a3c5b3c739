import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { createProject, type ProjectOptions } from '@tafaddal/dev/harness/projects';
import { createUser, signIn, type TestUser, type UserOptions } from '@tafaddal/dev/harness/users';
import { createStackClient, type StackClient } from '@tafaddal/dev/stack-client';
import { PORT_OFFSET } from './target-stack';

interface TestFixtures {
  /** Uncaught errors of every page. The test fails unless this is empty at its end. */
  pageErrors: string[];
  createUser(options?: UserOptions): Promise<TestUser>;
  createProject(options?: ProjectOptions): ReturnType<typeof createProject>;
  signIn(page: Page, user: TestUser, path?: string): Promise<void>;
  /** Opens a page in a separate browser context, as on a second device. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  /** Waits until `email` has received `count` codes, and returns the last one. */
  waitForCode(email: string, count?: number): Promise<string>;
}

function recordPageErrors(context: BrowserContext, pageErrors: string[]) {
  return context.on('weberror', (webError) => pageErrors.push(webError.error().stack ?? webError.error().message));
}

export const test = base.extend<TestFixtures, { stack: StackClient }>({
  stack: [({}, provide) => provide(createStackClient(PORT_OFFSET)), { scope: 'worker' }],
  baseURL: ({ stack }, provide) => provide(stack.urls.app),

  pageErrors: async ({}, provide) => {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
  context: ({ context, pageErrors }, provide) => provide(recordPageErrors(context, pageErrors)),
  openPage: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = recordPageErrors(await browser.newContext(options), pageErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  createUser: ({ stack }, provide) => provide((options) => createUser(stack, options)),
  createProject: ({ stack }, provide) => provide((options) => createProject(stack, options)),
  signIn: ({ stack }, provide) => provide((page, user, path) => signIn(stack, page, user, path)),
  waitForCode: ({ stack }, provide) =>
    provide(async (email, count = 1) => {
      const listCodes = async () => (await stack.callConsole('listMail', email)).flatMap(({ code }) => code ?? []);
      await expect.poll(async () => (await listCodes()).length).toBeGreaterThanOrEqual(count);
      return (await listCodes()).at(-1)!;
    }),
});

export { expect };

import { DAY_MS } from '@tafaddal/domain';
import { getCollection } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { migrateDatabase } from '@tafaddal/functions/src/migration/migrate-database';
import { MIGRATION_STEPS } from '@tafaddal/functions/src/migration/migration-steps';
import { CHANNEL_ROUTES, decryptCredentials } from '@tafaddal/functions/src/shared/channel-routes';
import { beforeEach, expect, it, vi } from 'vitest';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { insertDocuments } from '../../support/insert-documents';
import { RELEASE_1, startUpgradedServer } from './release-1';

const { server, shop, restoreRelease1, runMigrateCommand } = await startUpgradedServer();
const { db, dependencies } = server;
const { accounts, conversationIds, customers } = RELEASE_1;
beforeEach(restoreRelease1);

const runMigration = (steps = MIGRATION_STEPS) => migrateDatabase(dependencies, { steps, reportProgress: () => {} });
const listRoutes = async () => (await getCollection(db, CHANNEL_ROUTES).get()).docs.map((route) => route.data());
const listWaitingMessages = () => shop.listDocuments(`conversations/${conversationIds.waiting}/messages`);

async function readSchemaVersions() {
  const { docs } = await db.collection('projects').get();
  return Object.fromEntries(docs.map((project) => [project.id, project.get('schemaVersion')]));
}

it('npm run migrate upgrades every project and keeps a webhook that preceded it; a second run changes nothing', async () => {
  const webhook = await server.graphApi.sendCustomerMessage(customers.waiting, 'قبل الترحيل');
  const { stdout } = await runMigrateCommand();
  expect(stdout).toContain('projectId=shop: Encrypt channel secrets: 3 of 4 documents changed');
  expect(stdout).toContain('migrated (3 of 3)');
  expect(await readSchemaVersions()).toEqual({ clinic: 2, closing: 2, shop: 2 });
  expect(JSON.stringify(await listRoutes())).not.toMatch(/-access-token|-app-secret/);

  await server.graphApi.behavior.deliverWebhook(webhook);
  expect((await listWaitingMessages()).filter(({ text }) => text === 'قبل الترحيل')).toHaveLength(1);

  const snapshot = await takeDatabaseSnapshot(server);
  await runMigration();
  // As after a run that was killed between a project's last step and its version.
  for (const id of ['clinic', 'closing', 'shop']) await db.doc(`projects/${id}`).update({ schemaVersion: 1 });
  await runMigration();
  expect(await snapshot.revertChanges()).toEqual([]);
});

it('npm run migrate fails and changes nothing if its ENCRYPTION_SECRET is not the one of the functions', async () => {
  await shop.call('connectChannel', accounts.messenger);
  const snapshot = await takeDatabaseSnapshot(server);
  await expect(runMigrateCommand({ ENCRYPTION_SECRET: 'mistyped-encryption-secret' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('ENCRYPTION_SECRET'),
  });
  expect(await snapshot.revertChanges()).toEqual([]);
});

/** Returns the steps with `beforeTransaction` called between the query and each transaction in the project `shop`. */
function interceptSteps(beforeTransaction: () => Promise<unknown>) {
  const runTransaction = (update) => beforeTransaction().then(() => dependencies.db.runTransaction(update));
  const interceptedDb = Object.assign(Object.create(dependencies.db), { runTransaction });
  return MIGRATION_STEPS.map((step) => ({
    ...step,
    run: (context, onDocument) =>
      step.run(context.project.id === 'shop' ? { ...context, db: interceptedDb } : context, onDocument),
  }));
}

it('serves traffic after an interruption in the middle of a step, and resumes', async () => {
  const beforeTransaction = vi.fn().mockResolvedValueOnce(null).mockRejectedValue(new Error('Connection lost'));
  await expect(runMigration(interceptSteps(beforeTransaction))).rejects.toThrow('1 of 3 projects failed');
  expect(await readSchemaVersions()).toEqual({ clinic: 2, closing: 2, shop: 1 });
  const countEncryptedRoutes = async () =>
    (await listRoutes()).filter(({ credentials }) => typeof credentials === 'string').length;
  expect(await countEncryptedRoutes()).toBe(1);

  const keys = ['waiting', 'assigned', 'released'];
  for (const key of keys) await server.graphApi.sendCustomerMessage(customers[key], 'أثناء الترحيل');
  await runMigration();
  expect([(await readSchemaVersions()).shop, await countEncryptedRoutes()]).toEqual([2, 3]);
  for (const key of keys) {
    expect(await shop.readDocument(`conversations/${conversationIds[key]}`)).toMatchObject({
      lastPreview: 'أثناء الترحيل',
    });
  }
});

it('keeps a reconnection and a disconnection that happen after a step has read the channels', async () => {
  async function changeChannels() {
    await shop.call(
      'connectChannel',
      server.graphApi.createAccount('whatsapp', { ...accounts.whatsapp, accessToken: 'new-token' }),
    );
    await shop.call('disconnectChannel', { channelId: 'messenger' });
  }
  let changes;
  await runMigration(interceptSteps(() => (changes ??= changeChannels())));
  const tokens = (await listRoutes()).flatMap(
    (route) => decryptCredentials(dependencies.settings, route)?.accessToken ?? [],
  );
  expect(tokens.sort()).toEqual(['instagram-access-token', 'new-token']);
});

it("replaces a link preview's remote image with a thumbnail, past the first page of messages", async () => {
  const messages = Array.from({ length: 200 }, () => ({ text: '', linkPreview: null }));
  await insertDocuments(db.collection('projects/shop/conversations/0/messages'), messages);
  const readPreview = async () => (await listWaitingMessages()).find(({ linkPreview }) => linkPreview).linkPreview;
  const stored = { url: 'https://shop.test/oud', title: 'عود' };
  expect(await readPreview()).toEqual({ ...stored, image: 'https://images.test/oud.png' });
  await runMigration();
  expect(await readPreview()).toEqual({ ...stored, image: null });
  await server.runTasks({ type: 'buildLinkPreview' });
  expect(await readPreview()).toEqual({ ...stored, image: expect.stringMatching(/^data:image/) });
});

it('adds the names and addresses of the actor and the subject to audit events', async () => {
  await runMigration();
  const event = (await shop.listDocuments('auditEvents')).find(({ type }) => type === 'member_removed');
  const { displayName, email } = (await db.doc(`users/${event.actorUserId}`).get()).data();
  expect(event).toMatchObject({ actor: { name: displayName, email }, subject: { email: 'removed@release-1.test' } });
});

it('writes the storage quota, and dates the stored files so that the owner can delete them', async () => {
  await runMigration();
  expect((await db.doc('projects/shop').get()).get('limits.storageBytes')).toBe(20 * 2 ** 30);
  server.clock.advance(31 * DAY_MS);
  const { usedBytes, oldFiles } = await shop.call('getStorageUsage');
  expect([usedBytes, oldFiles.at(-1)]).toEqual([280, { olderThanDays: 30, fileCount: 4, byteCount: 280 }]);
  await shop.call('deleteOldAttachments', { olderThanDays: 30 });
  await server.runTasks({ type: 'purgeAttachments' });
  expect(await shop.listDocuments('attachments')).toEqual([]);
});

it('marks an employee whose deletion was pending, and releases their conversations', async () => {
  const { employee, owner } = RELEASE_1.userIds;
  const deletionScheduledAt = new Date(+server.clock.now() + DAY_MS);
  await db.doc(`users/${employee}`).update({ deletionScheduledAt });
  await runMigration();
  await server.runTasks({ type: 'releaseConversations' });
  expect(await shop.readDocument(`members/${employee}`)).toMatchObject({ deletionScheduledAt });
  expect(await shop.readDocument(`staff/${employee}`)).toMatchObject({ assignable: false });
  expect(await shop.readDocument(`conversations/${conversationIds.assigned}`)).toMatchObject({ status: 'waiting' });
  expect(await shop.readDocument(`conversations/${conversationIds.webchat}`)).toMatchObject({ assigneeId: owner });
});

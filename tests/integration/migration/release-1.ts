import { ROOT_DIRECTORY } from '@tafaddal/dev/paths';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import RELEASE_1 from '../../fixtures/release-1/context.json';
import { createProjectReader } from '../../support/test-project';
import { startTestServer, type TestServer } from '../../support/test-server';

export { RELEASE_1 };
export const PHOTO = Buffer.from(RELEASE_1.photoBase64, 'base64');

/** Two stored values depend on a server's port: the functions' URL, and the hash of the AI host in an approval. */
function parseDocuments({ url, dependencies }: TestServer) {
  const json = readFileSync(path.join(ROOT_DIRECTORY, 'tests/fixtures/release-1/database.json'), 'utf8')
    .replaceAll(RELEASE_1.functionsUrl, url)
    .replaceAll(/(?<="v1-)\w{32}/g, dependencies.aiDisclosure.disclosureId.split('-')[1]);
  return JSON.parse(json, (_key, value) => {
    if (value?.$date) return new Date(value.$date);
    return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
  });
}

/** Today's functions on the database of release 1. `restoreRelease1` returns to the instant of its recording. */
export async function startUpgradedServer() {
  const server = await startTestServer();
  const { db, graphApi, clock } = server;
  const documents = parseDocuments(server);
  server.dependencies.fetchPublicUrl = async (url) =>
    url.endsWith('.png')
      ? { url, contentType: 'image/png', bytes: PHOTO }
      : {
          url,
          contentType: 'text/html',
          bytes: Buffer.from('<title>جديد</title><meta property="og:image" content="/oud.png">'),
        };

  const { accounts, customers, userIds, pendingMediaId } = RELEASE_1;
  for (const account of Object.values(accounts)) graphApi.createAccount(account.kind, account);
  for (const customer of Object.values(customers)) {
    graphApi.createCustomer(graphApi.getAccount(customer.accountId), customer);
  }
  graphApi.addMedia(accounts.whatsapp.externalId, { mime: 'image/png', bytes: PHOTO }, pendingMediaId);

  const openProject = (id: string) => ({
    id,
    ...createProjectReader(server, id),
    call: (name, input = {}, user = 'owner') =>
      server.call(name, { projectId: id, ...input }, { userId: userIds[user] }),
  });

  return {
    server,
    documents,
    shop: openProject('shop'),
    clinic: openProject('clinic'),
    async restoreRelease1() {
      const databaseUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${server.firebaseProjectId}`;
      await fetch(`${databaseUrl}/databases/(default)/documents`, { method: 'DELETE' });
      const batch = db.batch();
      for (const [documentPath, data] of Object.entries(documents)) batch.create(db.doc(documentPath), data);
      await batch.commit();
      clock.set(RELEASE_1.recordedAt);
    },
    /** Runs `npm run migrate` with no other setting than its own three. */
    runMigrateCommand: (overrides = {}) =>
      promisify(execFile)('npm', ['run', '--silent', '--no-update-notifier', 'migrate'], {
        cwd: ROOT_DIRECTORY,
        env: {
          PATH: process.env.PATH,
          METADATA_SERVER_DETECTION: 'none',
          GCLOUD_PROJECT: server.firebaseProjectId,
          FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
          ENCRYPTION_SECRET: server.dependencies.settings.ENCRYPTION_SECRET,
          ...overrides,
        },
      }),
  };
}

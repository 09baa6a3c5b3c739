import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { CHANNEL_ROUTES, encryptCredentials, tryDecryptCredentials } from '@server/shared/channel-routes';
import { defineMigrationStep, type MigrationDependencies } from '../migration-step';

export const encryptChannelSecrets = defineMigrationStep({
  name: 'Encrypt channel secrets',
  createQuery: ({ db, project }) => getCollection(db, CHANNEL_ROUTES).where('projectId', '==', project.id),
  isOutdated: ({ credentials }) => credentials !== null && typeof credentials !== 'string',
  migrateDocument: ({ transaction, settings }, route) =>
    transaction.update(route.ref, { credentials: encryptCredentials(settings, route) }),
});

/** Keeps a mistyped secret from encrypting the remaining channels with a key that the functions do not have. */
export async function assertEncryptionSecretMatches({ db, settings }: MigrationDependencies): Promise<void> {
  const routes = await readQuery(getCollection(db, CHANNEL_ROUTES));
  const encryptedRoutes = routes.filter(({ credentials }) => typeof credentials === 'string');
  if (encryptedRoutes.length === 0 || encryptedRoutes.some((route) => tryDecryptCredentials(settings, route))) return;
  throw new Error(
    `ENCRYPTION_SECRET decrypts none of the ${encryptedRoutes.length} channels that are already encrypted`,
  );
}

import { getCollection } from '@server/infrastructure/firestore/references';
import { CHANNEL_ROUTES, tryDecryptCredentials } from '@server/shared/channel-routes';
import { defineMigrationStep } from '../migration-step';

export const indexChannelAccounts = defineMigrationStep({
  name: 'Index channel accounts',
  createQuery: ({ db, project }) => getCollection(db, CHANNEL_ROUTES).where('projectId', '==', project.id),
  isOutdated: ({ credentials, accountId }) => credentials !== null && accountId === undefined,
  migrateDocument({ transaction, settings }, route) {
    const credentials = tryDecryptCredentials(settings, route);
    if (credentials) transaction.update(route.ref, { accountId: credentials.accountId });
  },
});

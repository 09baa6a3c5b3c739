import type { Feature } from '@server/infrastructure/feature';
import { cancelAccountDeletion } from './cancel-account-deletion';
import { createProject } from './create-project';
import { deleteAccount } from './delete-account';
import { purgeDeletedAccounts } from './purge-deleted-accounts';

/** The creation and deletion of projects and accounts, which span the other features' data. */
export const lifecycleFeature: Feature = {
  operations: [createProject, deleteAccount, cancelAccountDeletion],
  jobs: [purgeDeletedAccounts],
};

import type { Feature } from '@server/infrastructure/feature';
import { cancelAccountDeletion, deleteAccount } from './account-deletion';
import { createProject } from './create-project';
import { cancelProjectDeletion, deleteProject } from './project-deletion';
import { purgeDeletedAccounts } from './purge-deleted-accounts';
import { purgeDeletedProjects } from './purge-project';

/** The creation and deletion of projects and accounts, which span the other features' data. */
export const lifecycleFeature: Feature = {
  operations: [createProject, deleteProject, cancelProjectDeletion, deleteAccount, cancelAccountDeletion],
  jobs: [purgeDeletedAccounts, purgeDeletedProjects],
};

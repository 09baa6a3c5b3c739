import type { Feature } from '../../infrastructure/feature';
import { cancelAccountDeletion } from './cancel-account-deletion';
import { deleteAccount } from './delete-account';
import { purgeDeletedAccounts } from './purge-deleted-accounts';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export const authFeature: Feature = {
  operations: [requestCode, verifyCode, deleteAccount, cancelAccountDeletion],
  jobs: [purgeDeletedAccounts],
};

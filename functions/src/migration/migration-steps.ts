import type { MigrationStep } from './migration-step';
import { addAuditIdentities } from './steps/add-audit-identities';
import { encryptChannelSecrets } from './steps/encrypt-channel-secrets';
import { indexChannelAccounts } from './steps/index-channel-accounts';
import { indexCustomerSpellings } from './steps/index-customer-spellings';
import { indexOrderNames } from './steps/index-order-names';
import { markDepartingMembers } from './steps/mark-departing-members';
import { dateAttachments, writeStorageQuota } from './steps/prepare-storage';
import { numberDuplicateStaff } from './steps/number-duplicate-staff';
import { replacePreviewImages } from './steps/replace-preview-images';

/** What turns a project of `schemaVersion` 1 into one of 2, in order. Each is a `defineMigrationStep` in `steps/`. */
export const MIGRATION_STEPS: MigrationStep[] = [
  encryptChannelSecrets,
  indexChannelAccounts,
  numberDuplicateStaff,
  markDepartingMembers,
  replacePreviewImages,
  addAuditIdentities,
  indexCustomerSpellings,
  indexOrderNames,
  writeStorageQuota,
  dateAttachments,
];

import { defineOperation, type ErrorTable } from '../operations/definition';
import { codeSchema, emailSchema, localeSchema } from '../operations/fields';

export const authOperations = {
  requestCode: defineOperation('public', { email: emailSchema, locale: localeSchema.nullish() }),
  verifyCode: defineOperation('public', {
    email: emailSchema,
    code: codeSchema,
    locale: localeSchema.nullish(),
  }).withOutput<{ token: string }>(),
  deleteAccount: defineOperation('user', {}),
  cancelAccountDeletion: defineOperation('user', {}),
};

export const authErrors = {
  code_incorrect: 'invalid-argument',
  code_expired: 'failed-precondition',
  code_attempts_exceeded: 'resource-exhausted',
  mail_unavailable: 'unavailable',
  account_deletion_pending: 'failed-precondition',
  grace_period_ended: 'failed-precondition',
} satisfies ErrorTable;

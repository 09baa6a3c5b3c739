import { defineOperation } from '../operations/definition';
import { codeSchema, emailSchema, localeSchema } from '../operations/fields';

export const authOperations = {
  requestCode: defineOperation('public', { email: emailSchema, locale: localeSchema.nullish() }),
  verifyCode: defineOperation('public', {
    email: emailSchema,
    code: codeSchema,
    locale: localeSchema.nullish(),
  }).withOutput<{ token: string }>(),
  signOutEverywhere: defineOperation('user', {}),
  deleteAccount: defineOperation('user', {}),
  cancelAccountDeletion: defineOperation('user', {}),
};

import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { codeSchema, emailSchema, localeSchema } from '../operations/fields';

const signInShape = {
  email: emailSchema,
  locale: localeSchema.nullish(),
  /** From this device's last `verifyCode`. It selects the device's own rate limits, and grants no access. */
  deviceToken: z.string().min(1).max(128).nullish(),
};

export const authOperations = {
  requestCode: defineOperation('public', signInShape),
  verifyCode: defineOperation('public', { ...signInShape, code: codeSchema }).withOutput<{
    token: string;
    deviceToken: string;
  }>(),
  /** Issues a `deviceToken` to a session that has none, because it began in release 1. */
  registerDevice: defineOperation('user', {}).withOutput<{ deviceToken: string }>(),
  signOutEverywhere: defineOperation('user', {}),
  deleteAccount: defineOperation('user', {}),
  cancelAccountDeletion: defineOperation('user', {}),
};

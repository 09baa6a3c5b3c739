import { USERS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { redeemCode } from './one-time-code';
import { createUser, findUserByEmail } from './users';

export const verifyCode = defineProcedure('verifyCode', async (context) => {
  const { email, code, locale } = context.input;
  await redeemCode(context, { email, purpose: 'sign_in' }, code);

  const userId = await context.runMutation(async ({ db, transaction, now }) => {
    const existingUser = await findUserByEmail({ db, transaction }, email);
    if (existingUser) return existingUser.id;
    const userRef = getDocumentRef(db, USERS);
    transaction.create(userRef, createUser({ email, displayName: '', locale: locale ?? 'ar' }, now));
    return userRef.id;
  });
  return { token: await context.auth.createCustomToken(userId) };
});

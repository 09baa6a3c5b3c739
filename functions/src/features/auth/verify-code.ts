import { USERS } from '../../infrastructure/firestore/collections';
import { readQuery } from '../../infrastructure/firestore/read';
import { getCollection } from '../../infrastructure/firestore/references';
import { defineProcedure } from '../../infrastructure/operations/define-operation';
import { redeemCode } from './one-time-code';

export const verifyCode = defineProcedure('verifyCode', async (context) => {
  const { email, code, locale } = context.input;
  await redeemCode(context, { email, purpose: 'sign_in' }, code);

  const userId = await context.runMutation(async ({ db, transaction, now }) => {
    const users = getCollection(db, USERS);
    const [existingUser] = await readQuery(users.where('email', '==', email).limit(1), transaction);
    if (existingUser) return existingUser.id;
    const userRef = users.doc();
    transaction.create(userRef, {
      email,
      displayName: '',
      locale: locale ?? 'ar',
      lastProjectId: null,
      notificationSettings: { waitAlerts: true, waitAlertEmails: true },
      deletionScheduledAt: null,
      createdAt: now,
    });
    return userRef.id;
  });
  return { token: await context.auth.createCustomToken(userId) };
});

import { randomUUID } from 'node:crypto';
import { USERS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { redeemCode } from './one-time-code';
import { createSessionToken } from './sessions';
import { addKnownClient, identifyClient } from './sign-in-client';
import { createUser, findUserByEmail } from './users';

export const verifyCode = defineProcedure('verifyCode', async (context) => {
  const { email, code, locale } = context.input;
  await redeemCode(context, { email, purpose: 'sign_in', client: await identifyClient(context) }, code);

  const deviceToken = context.input.deviceToken ?? randomUUID();
  const user = await context.runMutation(async ({ db, transaction, now }) => {
    const existingUser = await findUserByEmail({ db, transaction }, email);
    const knownClientHashes = addKnownClient(context, existingUser, deviceToken);
    if (existingUser) {
      transaction.update(existingUser.ref, { knownClientHashes });
      return existingUser;
    }
    const userRef = getDocumentRef(db, USERS);
    transaction.create(userRef, {
      ...createUser({ email, displayName: '', locale: locale ?? 'ar' }, now),
      knownClientHashes,
    });
    return { id: userRef.id };
  });
  return { token: await createSessionToken(context.auth, user), deviceToken };
});

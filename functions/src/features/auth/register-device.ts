import { randomUUID } from 'node:crypto';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { addKnownClient } from './sign-in-client';

export const registerDevice = defineMutation('registerDevice', async (context) => {
  const { user, transaction } = context;
  const deviceToken = randomUUID();
  const knownClientHashes = addKnownClient({ ...context, input: { email: user.email } }, user, deviceToken);
  transaction.update(user.ref, { knownClientHashes });
  return { deviceToken };
});

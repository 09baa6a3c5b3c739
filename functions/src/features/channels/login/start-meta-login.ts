import { OperationError } from '@tafaddal/domain';
import { createDialogUrl, listLoginKinds } from '@server/infrastructure/channels/meta-app';
import { defineMutation, defineProcedure } from '@server/infrastructure/operations/define-operation';
import { createLoginSecret, getLoginExpiry, getLoginRef } from './login-store';

export const listMetaLoginKinds = defineProcedure('listMetaLoginKinds', async ({ settings }) => ({
  kinds: listLoginKinds(settings),
}));

export const startMetaLogin = defineMutation('startMetaLogin', async (context) => {
  const { settings, project, caller, transaction, now } = context;
  const { kind, platform } = context.input;
  if (!listLoginKinds(settings).includes(kind)) {
    throw new OperationError('meta_login_unavailable', `The deployment has no login configuration for kind=${kind}`);
  }
  const state = [platform, project.id, createLoginSecret()].join('.');
  transaction.create(getLoginRef(project.ref, 'state', state), {
    userId: caller.userId,
    kind,
    expiresAt: getLoginExpiry(now),
  });
  return { dialogUrl: createDialogUrl(settings, kind, state) };
});

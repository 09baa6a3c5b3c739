import { canAccessChannel, OperationError } from '@tafaddal/domain';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { readProviderConnection } from '@server/shared/channel-routes';
import { assertChannelConnected, requireChannel } from './require-channel';
import { throwOperationError } from './throw-operation-error';

export const listMessageTemplates = defineProcedure('listMessageTemplates', async (context) => {
  const channel = await requireChannel(context, context.input.channelId);
  if (!canAccessChannel(context.caller, channel.id)) {
    throw new OperationError('permission_denied', `userId=${context.caller.userId} lacks channelId=${channel.id}`);
  }
  assertChannelConnected(channel);
  const connection = await readProviderConnection(context, channel);
  const templates = await connection?.adapter.listTemplates?.(connection.credentials).catch(throwOperationError);
  return { templates: templates ?? [] };
});

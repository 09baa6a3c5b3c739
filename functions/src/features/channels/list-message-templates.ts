import { OperationError } from '@tafaddal/domain';
import { defineProcedure } from '../../infrastructure/operations/define-operation';
import { readProviderConnection } from './channel-routes';
import { requireChannel } from './require-channel';
import { throwOperationError } from './throw-operation-error';

export const listMessageTemplates = defineProcedure('listMessageTemplates', async (context) => {
  const channel = await requireChannel(context, context.input.channelId);
  if (!channel.connected) throw new OperationError('channel_disconnected', `channelId=${channel.id} is disconnected`);
  const connection = await readProviderConnection(context, channel);
  const templates = await connection?.adapter.listTemplates?.(connection.credentials).catch(throwOperationError);
  return { templates: templates ?? [] };
});

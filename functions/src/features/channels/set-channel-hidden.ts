import { OperationError } from '@tafaddal/domain';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireChannel } from './require-channel';

export const setChannelHidden = defineMutation('setChannelHidden', async (context) => {
  const { channelId, hidden, expectedRevision } = context.input;
  const channel = await requireChannel(context, channelId);
  if (hidden && channel.connected) {
    throw new OperationError('channel_still_connected', `channelId=${channelId} must be disconnected first`);
  }
  context.transaction.update(channel.ref, reviseFields(channel, { hidden }, expectedRevision));
});

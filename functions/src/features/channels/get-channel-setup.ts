import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { createChannelSetup } from './channel-setup';
import { requireChannel } from './require-channel';

export const getChannelSetup = defineProcedure('getChannelSetup', async (context) =>
  createChannelSetup(context.settings, await requireChannel(context, context.input.channelId)),
);

import type { Feature } from '@server/infrastructure/feature';
import { connectChannel } from './connect-channel';
import { disconnectChannel } from './disconnect-channel';
import { getChannelSetup } from './get-channel-setup';
import { listMessageTemplates } from './list-message-templates';
import { syncNoticeTemplates } from './notice-templates';
import { renewChannelTokens } from './renew-channel-tokens';
import { setChannelAssistant } from './set-channel-assistant';
import { setChannelHidden } from './set-channel-hidden';

export const channelsFeature: Feature = {
  operations: [
    connectChannel,
    disconnectChannel,
    getChannelSetup,
    listMessageTemplates,
    setChannelAssistant,
    setChannelHidden,
    syncNoticeTemplates,
  ],
  jobs: [renewChannelTokens],
};

import type { Feature } from '@server/infrastructure/feature';
import { checkChannel, checkChannels, registerChannelNumber } from './channel-health';
import { connectChannel } from './connect-channel';
import { disconnectChannel } from './disconnect-channel';
import { getChannelSetup } from './get-channel-setup';
import { listMessageTemplates } from './list-message-templates';
import { completeMetaLogin } from './login/complete-meta-login';
import { listMetaLoginKinds, startMetaLogin } from './login/start-meta-login';
import { syncNoticeTemplates } from './notice-templates';
import { renewChannelTokens } from './renew-channel-tokens';
import { requestHistory } from './request-history';
import { setChannelAssistant } from './set-channel-assistant';
import { setChannelHidden } from './set-channel-hidden';

export const channelsFeature: Feature = {
  operations: [
    checkChannel,
    completeMetaLogin,
    connectChannel,
    disconnectChannel,
    getChannelSetup,
    listMessageTemplates,
    listMetaLoginKinds,
    registerChannelNumber,
    setChannelAssistant,
    setChannelHidden,
    startMetaLogin,
    syncNoticeTemplates,
  ],
  tasks: [requestHistory],
  jobs: [checkChannels, renewChannelTokens],
};

import type { Feature } from '@server/infrastructure/feature';
import { channelWebhook } from './channel-webhook';
import { metaCallback } from './meta-callback';

export const metaWebhookFeature: Feature = { endpoints: [channelWebhook, metaCallback] };

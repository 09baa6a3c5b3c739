import type { Feature } from '@server/infrastructure/feature';
import { channelWebhook } from './channel-webhook';

export const metaWebhookFeature: Feature = { endpoints: [channelWebhook] };

import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { normalizeDigits, removeInvisibleCharacters } from '../text/normalize';
import { CHANNEL_KINDS, type MessageTemplate } from './channel';

/** Meta channels have `webhookUrl` and `verifyToken`; web chat has `chatUrl` and `embedCode`. */
export interface ChannelSetup {
  channelId: string;
  webhookUrl?: string;
  verifyToken?: string;
  chatUrl?: string;
  embedCode?: string;
}

const providerIdSchema = z
  .string()
  .overwrite((text) => normalizeDigits(removeInvisibleCharacters(text)).replace(/\s/g, ''))
  .min(1)
  .regex(/^\d{1,32}$/);

const providerSecretSchema = createLineSchema(1, 2048).regex(/^[!-~]+$/);

export const channelsOperations = {
  connectChannel: defineOperation('settings', {
    ...revisionShape,
    channelId: idSchema.optional(),
    kind: z.enum(CHANNEL_KINDS),
    name: createLineSchema(0, 60).optional(),
    externalId: providerIdSchema.optional(),
    businessAccountId: providerIdSchema.optional(),
    accessToken: providerSecretSchema.optional(),
    appSecret: providerSecretSchema.optional(),
  }).withOutput<ChannelSetup>(),
  getChannelSetup: defineOperation('settings', { channelId: idSchema }).withOutput<ChannelSetup>(),
  disconnectChannel: defineOperation('settings', { ...revisionShape, channelId: idSchema }),
  setChannelHidden: defineOperation('settings', { ...revisionShape, channelId: idSchema, hidden: z.boolean() }),
  setChannelAssistant: defineOperation('settings', { ...revisionShape, channelId: idSchema, enabled: z.boolean() }),
  listMessageTemplates: defineOperation('inbox', { channelId: idSchema }).withOutput<{
    templates: MessageTemplate[];
  }>(),
};

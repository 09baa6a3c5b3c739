import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { normalizeDigits, removeInvisibleCharacters } from '../text/normalize';
import { CHANNEL_KINDS, META_CHANNEL_KINDS, type MessageTemplate, type MetaChannelKind } from './channel';
import type { MetaAccountOption } from './meta-login';

/** Meta channels have `webhookUrl` and `verifyToken`; web chat has `chatUrl` and `embedCode`. */
export interface ChannelSetup {
  channelId: string;
  webhookUrl?: string;
  verifyToken?: string;
  chatUrl?: string;
  embedCode?: string;
}

const digitsSchema = z
  .string()
  .overwrite((text) => normalizeDigits(removeInvisibleCharacters(text)).replace(/\s/g, ''))
  .min(1);

const providerIdSchema = digitsSchema.regex(/^\d{1,32}$/);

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
  listMetaLoginKinds: defineOperation('settings', {}).withOutput<{ kinds: MetaChannelKind[] }>(),
  startMetaLogin: defineOperation('settings', {
    kind: z.enum(META_CHANNEL_KINDS),
    platform: z.enum(['web', 'native']),
  }).withOutput<{ dialogUrl: string }>(),
  /** Returns `accounts` in place of `channelId` if several were shared and `externalId` selects none. */
  completeMetaLogin: defineOperation('settings', {
    ticket: idSchema,
    externalId: providerIdSchema.optional(),
  }).withOutput<{ channelId?: string; accounts?: MetaAccountOption[] }>(),
  checkChannel: defineOperation('settings', { channelId: idSchema }),
  registerChannelNumber: defineOperation('settings', { channelId: idSchema, pin: digitsSchema.regex(/^\d{6}$/) }),
  getChannelSetup: defineOperation('settings', { channelId: idSchema }).withOutput<ChannelSetup>(),
  disconnectChannel: defineOperation('settings', { ...revisionShape, channelId: idSchema }),
  setChannelHidden: defineOperation('settings', { ...revisionShape, channelId: idSchema, hidden: z.boolean() }),
  setChannelAssistant: defineOperation('settings', { ...revisionShape, channelId: idSchema, enabled: z.boolean() }),
  listMessageTemplates: defineOperation('inbox', { channelId: idSchema }).withOutput<{
    templates: MessageTemplate[];
  }>(),
};

import type { Revisioned } from '../operations/revision';

export const META_CHANNEL_KINDS = ['whatsapp', 'instagram', 'messenger'] as const;
export type MetaChannelKind = (typeof META_CHANNEL_KINDS)[number];

export const CHANNEL_KINDS = [...META_CHANNEL_KINDS, 'webchat'] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

const MESSENGER_PLATFORM_FIELDS = ['messages', 'messaging_postbacks', 'message_reactions'];

/** The webhook fields to which both the Meta app and the account must be subscribed. */
export const WEBHOOK_FIELDS: Record<MetaChannelKind, string[]> = {
  whatsapp: ['messages', 'smb_message_echoes'],
  instagram: [...MESSENGER_PLATFORM_FIELDS, 'messaging_seen', 'messaging_referral'],
  messenger: [
    ...MESSENGER_PLATFORM_FIELDS,
    'message_echoes',
    'message_deliveries',
    'message_reads',
    'message_edits',
    'messaging_referrals',
  ],
};

export type ChannelError = 'token_expired' | 'account_restricted';

/** Whether a failure concerns the whole channel and not only one message. */
export function isChannelError(failureCode: string): failureCode is ChannelError {
  return failureCode === 'token_expired' || failureCode === 'account_restricted';
}

export interface Channel extends Revisioned {
  projectId: string;
  kind: ChannelKind;
  name: string;
  externalId: string;
  connected: boolean;
  /** A disconnected channel that the app's lists omit. Reconnecting clears it. */
  hidden?: boolean;
  assistantEnabled: boolean;
  lastError: ChannelError | null;
  /** The member who supplied the current credentials. */
  connectedBy: string;
  /** Set once, when the first event arrives after connecting. */
  firstEventAt: Date | null;
  createdAt: Date;
}

export type ChannelStatus = 'connected' | 'awaiting_event' | 'disconnected' | ChannelError;

export function getChannelStatus({ connected, lastError, firstEventAt }: Channel): ChannelStatus {
  if (!connected) return 'disconnected';
  return lastError ?? (firstEventAt ? 'connected' : 'awaiting_event');
}

/** An approved WhatsApp template. `body` has placeholders such as `{{1}}`. */
export interface MessageTemplate {
  name: string;
  language: string;
  body: string;
  parameterCount: number;
}

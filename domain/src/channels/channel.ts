export const META_CHANNEL_KINDS = ['whatsapp', 'instagram', 'messenger'] as const;
export type MetaChannelKind = (typeof META_CHANNEL_KINDS)[number];

export const CHANNEL_KINDS = [...META_CHANNEL_KINDS, 'webchat'] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

export type ChannelError = 'token_expired' | 'account_restricted';

/** Whether a failure concerns the whole channel and not only one message. */
export function isChannelError(failureCode: string): failureCode is ChannelError {
  return failureCode === 'token_expired' || failureCode === 'account_restricted';
}

export interface Channel {
  projectId: string;
  kind: ChannelKind;
  name: string;
  externalId: string;
  connected: boolean;
  assistantEnabled: boolean;
  lastError: ChannelError | null;
  /** The member who supplied the current credentials. */
  connectedBy: string;
  /** Set once, when the first event arrives after connecting. */
  firstEventAt: Date | null;
  createdAt: Date;
}

/** An approved WhatsApp template. `body` has placeholders such as `{{1}}`. */
export interface MessageTemplate {
  name: string;
  language: string;
  body: string;
  parameterCount: number;
}

import type { Revisioned } from '../operations/revision';

export const META_CHANNEL_KINDS = ['whatsapp', 'instagram', 'messenger'] as const;
export type MetaChannelKind = (typeof META_CHANNEL_KINDS)[number];

export const CHANNEL_KINDS = [...META_CHANNEL_KINDS, 'webchat'] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

const MESSENGER_PLATFORM_FIELDS = ['messages', 'messaging_postbacks', 'message_reactions'];

/** The webhook fields to which both the Meta app and the account must be subscribed. */
export const WEBHOOK_FIELDS: Record<MetaChannelKind, string[]> = {
  whatsapp: ['messages', 'smb_message_echoes', 'account_update'],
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

const CHANNEL_ERRORS = ['token_expired', 'access_revoked', 'account_restricted', 'number_not_registered'] as const;
export type ChannelError = (typeof CHANNEL_ERRORS)[number];

/** Whether a failure concerns the whole channel and not only one message. */
export function isChannelError(failureCode: string): failureCode is ChannelError {
  return CHANNEL_ERRORS.some((error) => error === failureCode);
}

/** The import of contacts and chats from the WhatsApp Business app. */
export interface HistoryImport {
  state: 'importing' | 'completed' | 'declined' | 'failed';
  /** How much of the history Meta has posted. */
  percent: number;
  startedAt: Date;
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
  /** Whether Meta's login connected it, to the deployment's own Meta app. */
  isFromLogin?: boolean;
  /** Whether Meta lets staff reply for `humanAgentWindowMs`. */
  hasHumanAgentApproval?: boolean;
  lacksPaymentMethod?: boolean;
  /** Whether a login registered the number with a PIN that only the server knows. */
  hasDerivedPin?: boolean;
  historyImport?: HistoryImport;
}

type ChannelProblem = 'disconnected' | ChannelError;
export type ChannelStatus = 'connected' | 'awaiting_event' | 'payment_missing' | ChannelProblem;

/** Why replies cannot be delivered, or null. */
export function getChannelProblem({ connected, lastError, hasDerivedPin }: Channel): ChannelProblem | null {
  // The owner cannot enter that PIN, whereas another login registers the number with it.
  if (connected && hasDerivedPin && lastError === 'number_not_registered') return 'token_expired';
  return connected || lastError === 'access_revoked' ? lastError : 'disconnected';
}

export function getChannelStatus(channel: Channel): ChannelStatus {
  const workingStatus = channel.firstEventAt ? 'connected' : 'awaiting_event';
  return getChannelProblem(channel) ?? (channel.lacksPaymentMethod ? 'payment_missing' : workingStatus);
}

export function needsReconnection(problem: ChannelProblem | null): boolean {
  return problem === 'disconnected' || problem === 'token_expired' || problem === 'access_revoked';
}

/** An approved WhatsApp template. `body` has placeholders such as `{{1}}`. */
export interface MessageTemplate {
  name: string;
  language: string;
  body: string;
  parameterCount: number;
}

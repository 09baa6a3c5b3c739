import type {
  ChannelError,
  MessageTemplate,
  NoticeTemplate,
  OutgoingMediaType,
  TemplateStatus,
  TemplateUse,
} from '@tafaddal/domain';
import type { AccountUpdate, HistoryChunk, InboundEvent } from './inbound-event';
import type { ReceiptAddress } from './whatsapp/callback-data';

export interface ChannelCredentials {
  externalId: string;
  /** The object that owns the webhook subscription: the business account on WhatsApp, otherwise `externalId`. */
  accountId: string;
  accessToken: string;
  appSecret: string;
  /** Whether Meta's login issued the token, for the deployment's own Meta app. */
  isFromLogin?: boolean;
}

export interface AccountHealth {
  error: ChannelError | null;
  lacksPaymentMethod: boolean;
  /** Whether the number is also used in the WhatsApp Business app, which can share its history. */
  isOnBusinessApp: boolean;
}

export type RegistrationResult = 'registered' | 'pin_incorrect' | 'registration_limited' | 'registration_refused';

interface MediaFile {
  bytes: Buffer;
  mime: string;
}

export type MediaDownload =
  ({ state: 'stored' } & MediaFile) | { state: 'token_expired' | 'too_large' | 'unavailable' };

export interface OutgoingFile {
  mime: string;
  fileName: string | null;
  /** Serves the file without a token for a few minutes. */
  signedUrl: string;
  readBytes(): Promise<Buffer>;
}

/** The content of one request to the provider. */
export type MessagePart =
  | { type: 'text'; text: string }
  | { type: 'media'; mediaType: OutgoingMediaType; file: OutgoingFile; caption?: string }
  | { type: 'template'; template: TemplateUse };

interface SendRequest {
  customerExternalId: string;
  part: MessagePart;
  /** A webhook has named `accountId`, so WhatsApp accepts it as the Messaging account to send from. */
  isAccountConfirmed?: boolean;
  /** Set on a message's last part. WhatsApp returns it in each receipt. */
  receiptAddress?: ReceiptAddress;
  /** Set on a message's first part. */
  quotedExternalId?: string;
  /** Whether this is a person's reply after the ordinary reply window. */
  isHumanAgent?: boolean;
}

interface ReadRequest {
  customerExternalId: string;
  /** The provider's id of the newest message that was read. */
  externalId: string;
  /** False if the customer has written again since. */
  isLatest: boolean;
}

/** The events of one webhook entry, which are unverified until the channel's secret matches the signature. */
export interface WebhookEntry {
  channelExternalId: string;
  events: InboundEvent[];
  history?: HistoryChunk;
}

/** `issue` names a field and its fault, such as `messages.id: invalid_union`, and never holds a value. */
export type ReportIssue = (issue: string) => void;

/** Every method that calls the provider rejects with a `ProviderError`. */
export interface ChannelAdapter {
  /** The value of `object` in this provider's webhook bodies. */
  webhookObject: string;
  /** Skips whatever is irrelevant or invalid in one element of a body's `entry`, and reports the latter. */
  parseWebhookEntry(entry: unknown, receivedAt: Date, reportIssue?: ReportIssue): WebhookEntry[];
  /** The changes in an entry that name an `accountId` and no channel. */
  parseAccountUpdates?(entry: unknown, receivedAt: Date): AccountUpdate[];
  /** Checks that the credentials control `externalId`, then subscribes to its events. */
  connect(credentials: ChannelCredentials): Promise<{ accountName: string | null }>;
  readHealth?(credentials: ChannelCredentials): Promise<AccountHealth>;
  /** Only for a number whose health is `number_not_registered`. Rejects only if the failure is transient. */
  registerNumber?(credentials: ChannelCredentials, pin: string): Promise<RegistrationResult>;
  /** Resolves with whether the provider will post the history. Rejects only if the failure is transient. */
  requestHistory?(credentials: ChannelCredentials): Promise<boolean>;
  /** Resolves with the provider's message id. */
  sendPart(credentials: ChannelCredentials, request: SendRequest): Promise<string>;
  markRead(credentials: ChannelCredentials, request: ReadRequest): Promise<void>;
  /** Rejects only if the failure is transient. */
  downloadMedia(credentials: ChannelCredentials, source: string): Promise<MediaDownload>;
  fetchProfileName?(credentials: ChannelCredentials, customerExternalId: string): Promise<string | null>;
  listTemplates?(credentials: ChannelCredentials): Promise<MessageTemplate[]>;
  /** Creates those of `templatesByName` that the account lacks, and resolves with the status of each by its name. */
  syncTemplates?(
    credentials: ChannelCredentials,
    templatesByName: Map<string, NoticeTemplate>,
  ): Promise<Map<string, TemplateStatus>>;
  /** Resolves with the new access token. Only a provider whose tokens expire has it. */
  renewToken?(credentials: ChannelCredentials): Promise<string>;
}

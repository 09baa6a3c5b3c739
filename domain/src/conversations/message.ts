import type { HandoverReason } from './handover-reason';
import type { LinkPreview } from './link-preview';

export type MessageSender = 'customer' | 'assistant' | 'employee';
export type DeliveryState = 'queued' | 'sent' | 'delivered' | 'seen' | 'failed';

export type MessageContentType =
  | 'text'
  | 'image'
  | 'video'
  | 'audio'
  | 'document'
  | 'sticker'
  | 'location'
  | 'contact'
  | 'order'
  | 'form'
  /** The customer opened the chat from an ad or a product, and has not written yet. */
  | 'referral'
  | 'story'
  | 'share'
  | 'deleted'
  | 'unsupported';

export type DeliveryFailureCode =
  | 'window_closed'
  | 'token_expired'
  | 'channel_disconnected'
  | 'customer_unreachable'
  | 'account_restricted'
  | 'number_not_registered'
  | 'app_not_reviewed'
  | 'thread_owned_by_other_app'
  | 'rate_limited'
  | 'provider_unavailable'
  | 'rejected'
  | 'outcome_unknown'
  /** A reminder whose appointment changed, or whose sending period ended, before delivery. */
  | 'reminder_outdated'
  /** An assistant message that lost its authorization before delivery. */
  | 'assistant_stopped';

export interface Attachment {
  id: string;
  /** Points at the `attachments` function, which needs the reader's ID token as a Bearer token. */
  url: string;
  mime: string;
  fileName: string | null;
  /** Of a recording whose container the server could read. */
  durationSeconds?: number;
  /** A download in state `delayed`, `token_expired` or `storage_full` is repeated while the channel keeps the file. */
  state: 'pending' | 'delayed' | 'token_expired' | 'storage_full' | 'stored' | 'too_large' | 'unavailable' | 'deleted';
}

export interface MessageLocation {
  latitude: number;
  longitude: number;
  label: string | null;
}

export interface TemplateUse {
  name: string;
  language: string;
  parameters: string[];
  /** What a tap on each quick-reply button returns. */
  buttonPayloads?: string[];
}

/** The ad, post or catalog product from which a customer wrote. What the provider omits is empty. */
export interface MessageReferral {
  headline: string;
  body: string;
  link: string;
  /** The product's id in the provider's catalog. */
  productId: string;
}

/** What an assistant reply was written from. */
export interface ReplySource {
  type: 'faq' | 'info' | 'catalog' | 'hours';
  /** The document's id, `info:<index from 1>` for a passage, or `hours`. */
  id: string;
  /** The question, the passage's start or the item's name at the time of the reply. Empty for `hours`. */
  title: string;
}

export interface Message {
  conversationId: string;
  sender: MessageSender;
  /** Null for customers, the assistant, and replies sent from the provider's own app. */
  senderUserId: string | null;
  contentType: MessageContentType;
  text: string;
  attachments: Attachment[];
  location: MessageLocation | null;
  linkPreview: LinkPreview | null;
  reaction: string | null;
  sentAt: Date;
  editedAt: Date | null;
  /** Of an edited message: the text that was last answered, or else the original. */
  earlierText?: string | null;
  /** Set on an echo that looks like a greeting or away message, and so does not count as a reply. */
  isAutomatic?: boolean;
  /** Of an outgoing message: the conversation's `answeredSequence` once it was queued. */
  answeredSequence?: number;
  deliveryState: DeliveryState;
  failureCode: DeliveryFailureCode | null;
  /** The provider's id. For a message that is sent in parts it is that of the last part, and null until then. */
  externalId: string | null;
  /** The provider's id of each part that it has accepted, by index. Null for a part that a retry must repeat. */
  externalIds?: (string | null)[];
  /** The accepted parts that the provider later reported as failed. */
  failedExternalIds?: string[];
  /** The provider's id of the message that this one quotes. */
  quotedExternalId?: string;
  referral?: MessageReferral | null;
  /** The lines of `text` that are sent in bold where the channel has it. */
  boldLines?: string[];
  /** The log entry of the AI request that chose this reply. */
  aiRequestId?: string;
  /** The WhatsApp template of which `text` is the rendering. */
  template?: TemplateUse;
  /** Set on a reminder, which the server sends by itself. */
  remindedAppointmentId?: string;
  /** Set on a customer's tap on a template's button. */
  buttonPayload?: string;
  /** A customer message's index in order of arrival, starting at 1. */
  inboundSequence: number | null;
  /** The FAQ ids among `sources`, and `BUSINESS_INFO_SOURCE_ID` for any other source. */
  sourceFaqIds: string[];
  /** Absent on replies that were stored under schemaVersion 1. */
  sources?: ReplySource[];
  /** Set on the assistant's holding line. */
  handoverReason: HandoverReason | null;
}

export function createMessage(
  fields: Pick<Message, 'conversationId' | 'sender' | 'text' | 'sentAt' | 'deliveryState'> & Partial<Message>,
): Message {
  return {
    senderUserId: null,
    contentType: 'text',
    attachments: [],
    location: null,
    linkPreview: null,
    reaction: null,
    editedAt: null,
    failureCode: null,
    externalId: null,
    inboundSequence: null,
    sourceFaqIds: [],
    handoverReason: null,
    ...fields,
  };
}

/** Null if the channel never had `message`, or its sender deleted it. */
export function getQuotableExternalId({ externalId, contentType, deliveryState }: Message): string | null {
  return contentType === 'deleted' || contentType === 'referral' || deliveryState === 'failed' ? null : externalId;
}

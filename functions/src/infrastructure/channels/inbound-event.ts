import type {
  ChannelError,
  DeliveryFailureCode,
  LinkPreview,
  MessageContentType,
  MessageLocation,
  MessageReferral,
} from '@tafaddal/domain';

/** The customer as one event names them. */
export interface ChannelContact {
  /** On WhatsApp the business-scoped user id, or the phone digits if the event has none. */
  externalId: string;
  /** E.164, verified by the provider. */
  phone: string | null;
  name: string | null;
}

export interface InboundMedia {
  /** The argument for `downloadMedia`: a media id on WhatsApp, a URL on Messenger and Instagram. */
  source: string;
  /** As the provider declares it, or a wildcard such as `image/*`. */
  mime: string;
  fileName: string | null;
  /** If true, `source` is the id of a web chat visitor's upload. */
  isUploaded?: boolean;
}

export interface InboundContent {
  contentType: MessageContentType;
  text: string;
  media?: InboundMedia[];
  location?: MessageLocation;
  /** A shared post or story, which is linked and not copied. */
  linkPreview?: LinkPreview;
  quotedExternalId?: string;
  referral?: MessageReferral;
  /** Set by a tap on a reminder's button. */
  buttonPayload?: string;
}

interface EventBase {
  contact: ChannelContact;
  occurredAt: Date;
}

/** An `echo` is a message from the business, sent through this server or from the provider's own app. */
export interface MessageEvent extends EventBase {
  type: 'message' | 'echo';
  externalId: string;
  content: InboundContent;
  /** Set by the ingest on an echo that it already knows to be a greeting or away message. */
  isAutomatic?: boolean;
}

export interface ReceiptEvent extends EventBase {
  type: 'receipt';
  externalId: string;
  deliveryState: 'sent' | 'delivered' | 'seen' | 'failed';
  failureCode?: DeliveryFailureCode;
  /** Our own message id, if the provider returns it. */
  messageId?: string;
  /** Set only together with `messageId`, and both are then valid ids. */
  conversationId?: string;
}

/** A receipt for every outgoing message that was sent until `occurredAt`. */
export interface WatermarkEvent extends EventBase {
  type: 'watermark';
  deliveryState: 'delivered' | 'seen';
}

/** A change to the stored message that has `externalId`. */
export type AmendmentEvent = EventBase & { externalId: string } & (
    { type: 'edit'; text: string } | { type: 'deletion' } | { type: 'reaction'; emoji: string | null }
  );

/** The customer who was `contact` has another id or number from `occurredAt` on. */
export interface ContactChangeEvent extends EventBase {
  type: 'contact_change';
  newContact: ChannelContact;
}

export type InboundEvent = MessageEvent | ReceiptEvent | WatermarkEvent | AmendmentEvent | ContactChangeEvent;

/** An earlier chat or, without messages, an entry of the address book. */
export interface HistoryThread {
  contact: ChannelContact;
  messages: MessageEvent[];
}

export interface HistoryChunk {
  threads: HistoryThread[];
  /** How much of the history the provider has posted. Chunks arrive in any order. */
  percent?: number;
  isDeclined?: boolean;
}

/** An error of all the channels of `accountId` has begun or, with `isResolved`, ended. */
export interface AccountUpdate {
  accountId: string;
  error: ChannelError;
  isResolved: boolean;
  occurredAt: Date;
}

export const UNSUPPORTED_CONTENT: InboundContent = { contentType: 'unsupported', text: '' };

export function createTextContent(text: string): InboundContent {
  return text.trim() ? { contentType: 'text', text } : UNSUPPORTED_CONTENT;
}

export function addQuote(content: InboundContent, quotedExternalId: string | undefined): InboundContent {
  return quotedExternalId ? { ...content, quotedExternalId } : content;
}

export function addReferral(content: InboundContent, referral: Partial<MessageReferral> | undefined): InboundContent {
  if (!referral) return content;
  const { headline = '', body = '', link = '', productId = '' } = referral;
  return { ...content, referral: { headline, body, link, productId } };
}

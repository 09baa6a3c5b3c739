import type { MessageContentType } from '../conversations/message';
import { SENDABLE_PHOTO_MIME_TYPES } from '../conversations/photo-types';
import { DAY_MS } from '../durations';
import { LIMITS } from '../limits';
import type { ChannelKind } from './channel';

export interface TextLimit {
  maxSize: number;
  unit: 'characters' | 'bytes';
}

export type OutgoingMediaType = Extract<MessageContentType, 'image' | 'audio' | 'document'>;

export interface MediaCapability {
  mimeTypes: readonly string[];
  maxBytes: number;
  /** 0 if the text must follow as a message of its own. */
  maxCaptionLength: number;
}

export type ReceiptState = 'delivered' | 'seen';

export type CredentialField = 'externalId' | 'businessAccountId' | 'accessToken' | 'appSecret';

export interface ChannelCapabilities {
  /** How long after the customer's last message a free-form message is delivered. Null if there is no limit. */
  replyWindowMs: number | null;
  /** The longer window for a person's reply, if Meta has approved the app's Human Agent feature. */
  humanAgentWindowMs?: number;
  /** Whether approved templates exist, which are also delivered outside the reply window. */
  hasTemplates: boolean;
  /** A longer text is sent in parts. */
  textLimit: TextLimit;
  /** The delimiter on each side of bold text. Null if customers would see it literally. */
  boldDelimiter: string | null;
  /** A media type without an entry cannot be sent. */
  media: Partial<Record<OutgoingMediaType, MediaCapability>>;
  /** Whether a reply can quote an earlier message. */
  hasQuotes: boolean;
  /** The longest time for which the provider keeps a customer's file. */
  mediaLifetimeMs: number;
  /** The delivery states that the channel reports after `sent`. */
  receipts: readonly ReceiptState[];
  /** The inputs that `connectChannel` requires. Empty if Tafaddal hosts the channel itself. */
  credentials: readonly CredentialField[];
  /** Whether a customer's name needs a request, because events do not include it. */
  hasProfileLookup: boolean;
  /** Whether anyone can write without an account, and so under any number of identities. */
  isAnonymous: boolean;
}

export const VOICE_REPLY_MIME = 'audio/mp4';
export const LEGACY_OFFICE_MIME_TYPES = [
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
];

const IMAGE = { mimeTypes: SENDABLE_PHOTO_MIME_TYPES, maxBytes: LIMITS.outgoingPhotoBytes, maxCaptionLength: 0 };
/** AAC in an unfragmented MP4 is the one recording format that every channel takes. */
const AUDIO = { mimeTypes: [VOICE_REPLY_MIME], maxBytes: LIMITS.outgoingAttachmentBytes, maxCaptionLength: 0 };
const PDF = { mimeTypes: ['application/pdf'], maxBytes: LIMITS.outgoingAttachmentBytes, maxCaptionLength: 0 };
const DOCUMENT = {
  ...PDF,
  mimeTypes: [
    ...PDF.mimeTypes,
    ...LEGACY_OFFICE_MIME_TYPES,
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    'text/plain',
  ],
};

const CAPABILITIES = {
  whatsapp: {
    replyWindowMs: DAY_MS,
    hasTemplates: true,
    textLimit: { maxSize: 4096, unit: 'characters' },
    boldDelimiter: '*',
    media: {
      image: { ...IMAGE, maxCaptionLength: 1024 },
      audio: AUDIO,
      document: { ...DOCUMENT, maxCaptionLength: 1024 },
    },
    hasQuotes: true,
    mediaLifetimeMs: 7 * DAY_MS,
    receipts: ['delivered', 'seen'],
    credentials: ['externalId', 'businessAccountId', 'accessToken', 'appSecret'],
    hasProfileLookup: false,
    isAnonymous: false,
  },
  instagram: {
    replyWindowMs: DAY_MS,
    humanAgentWindowMs: 7 * DAY_MS,
    hasTemplates: false,
    textLimit: { maxSize: 1000, unit: 'bytes' },
    boldDelimiter: null,
    media: { image: IMAGE, audio: AUDIO, document: PDF },
    hasQuotes: false,
    mediaLifetimeMs: 30 * DAY_MS,
    receipts: ['seen'],
    credentials: ['externalId', 'accessToken', 'appSecret'],
    hasProfileLookup: true,
    isAnonymous: false,
  },
  messenger: {
    replyWindowMs: DAY_MS,
    humanAgentWindowMs: 7 * DAY_MS,
    hasTemplates: false,
    textLimit: { maxSize: 2000, unit: 'characters' },
    boldDelimiter: null,
    media: { image: IMAGE, audio: AUDIO, document: DOCUMENT },
    hasQuotes: true,
    mediaLifetimeMs: 30 * DAY_MS,
    receipts: ['delivered', 'seen'],
    credentials: ['externalId', 'accessToken', 'appSecret'],
    hasProfileLookup: true,
    isAnonymous: false,
  },
  webchat: {
    replyWindowMs: null,
    hasTemplates: false,
    textLimit: { maxSize: LIMITS.messageTextLength, unit: 'characters' },
    boldDelimiter: null,
    media: { image: IMAGE, audio: AUDIO, document: DOCUMENT },
    hasQuotes: true,
    mediaLifetimeMs: 0,
    receipts: ['delivered', 'seen'],
    credentials: [],
    hasProfileLookup: false,
    isAnonymous: true,
  },
} as const satisfies Record<ChannelKind, ChannelCapabilities>;

export const CHANNEL_CAPABILITIES: Record<ChannelKind, ChannelCapabilities> = CAPABILITIES;

/** The kinds that have credentials. Each needs a `ChannelAdapter`. */
export type ProviderChannelKind = {
  [Kind in ChannelKind]: (typeof CAPABILITIES)[Kind]['credentials'] extends readonly [] ? never : Kind;
}[ChannelKind];

/** Whether an outside provider carries the channel's messages. */
export function hasProvider(kind: ChannelKind): kind is ProviderChannelKind {
  return CHANNEL_CAPABILITIES[kind].credentials.length > 0;
}

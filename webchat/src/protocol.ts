import type { MessageSender, OutgoingMediaType, ReceiptState, TextLink } from '@tafaddal/domain';

export interface VisitorFile {
  id: string;
  type: OutgoingMediaType;
  fileName: string | null;
}

/** All that a visitor may know of a message. */
export interface VisitorMessage {
  /** For the visitor's own message, the id that their browser chose. */
  id: string;
  sender: MessageSender;
  text: string;
  links: TextLink[];
  /** The headings among the lines of `text`. */
  boldLines?: string[];
  photoIds: string[];
  /** The documents and recordings. */
  files: VisitorFile[];
  /** The `id` of the message that this one quotes. */
  quotedId?: string;
  /** Of the visitor's own message: its index in order of arrival, starting at 1. */
  inboundSequence?: number;
  /** Of an employee's reply: the visitor's messages up to this `inboundSequence` have been read. */
  readSequence?: number;
  sentAt: string;
  deliveryState: 'sent' | ReceiptState;
}

export interface NewVisitorMessage extends Pick<VisitorMessage, 'id' | 'text'> {
  photoBase64?: string;
}

export interface VisitorMessagePage {
  /** Oldest first. Consecutive pages overlap. */
  messages: VisitorMessage[];
  /** The `since` parameter of the next request. */
  cursor: string;
  /** Present if the page omits older messages: the `before` parameter that requests them. */
  olderCursor?: string;
}

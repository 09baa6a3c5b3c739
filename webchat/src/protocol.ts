import type { MessageSender, ReceiptState, TextLink } from '@tafaddal/domain';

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
  sentAt: string;
  deliveryState: 'sent' | ReceiptState;
}

export interface VisitorMessagePage {
  /** Oldest first. Consecutive pages overlap. */
  messages: VisitorMessage[];
  /** The `since` parameter of the next request. */
  cursor: string;
  /** Present if the page omits older messages: the `before` parameter that requests them. */
  olderCursor?: string;
}

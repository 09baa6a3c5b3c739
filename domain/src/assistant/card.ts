import type { CustomerMatch } from '../customers/operations';
import type { CardReference } from './operations';

export const MAX_CARD_COUNT = 20;

/**
 * The app listens to a card's document, so the card stays current and the security rules apply to it. A contact card
 * holds its values, because the rules deny `customers` to a member with the `assigned` inbox scope.
 */
export type AssistantCard =
  { kind: Exclude<CardReference['kind'], 'contact'>; id: string } | ({ kind: 'contact' } & CustomerMatch);

export interface AssistantAnswer {
  text: string;
  cards: AssistantCard[];
  /** Set if `text` asks the member to choose one of `cards`, or to add a detail to the request. */
  followUp?: 'choice' | 'detail';
}

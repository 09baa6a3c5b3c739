import * as z from 'zod';
import type { CustomerMatch } from '../customers/operations';
import { idSchema } from '../operations/fields';

export const MAX_CARD_COUNT = 20;

export const cardReferenceSchema = z.object({
  kind: z.enum(['conversation', 'order', 'appointment', 'contact', 'action']),
  id: idSchema,
});
export type CardReference = z.infer<typeof cardReferenceSchema>;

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

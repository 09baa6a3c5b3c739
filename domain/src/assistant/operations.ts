import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { idSchema } from '../operations/fields';
import type { AssistantActionState } from './action';
import { MAX_CARD_COUNT, type AssistantAnswer } from './card';
import { ASSISTANT_TEXT_MAX_LENGTH, MAX_CHAT_TURN_COUNT, MAX_PENDING_TEXT_COUNT } from './request-limits';

export const cardReferenceSchema = z.object({
  kind: z.enum(['conversation', 'order', 'appointment', 'contact', 'action']),
  id: idSchema,
});
export type CardReference = z.infer<typeof cardReferenceSchema>;

const textSchema = z.string().trim().min(1).max(ASSISTANT_TEXT_MAX_LENGTH);

export const assistantOperations = {
  assistantAsk: defineOperation('member', {
    text: textSchema,
    /** The member's earlier texts of a request whose answer had a `followUp`, oldest first. */
    pendingTexts: z.array(textSchema).max(MAX_PENDING_TEXT_COUNT).default([]),
    /** The cards last shown, to which "it" refers. */
    contextCards: z.array(cardReferenceSchema).max(MAX_CARD_COUNT).default([]),
    /** The member chose `contextCards` in answer to a question. By default, true for a single contact card. */
    isCardChosen: z.boolean().optional(),
    /** The actions that the chat shows, which this request may correct. */
    shownActionIds: z.array(idSchema).max(MAX_CHAT_TURN_COUNT).default([]),
  }).withOutput<AssistantAnswer>(),
  confirmAction: defineOperation('member', { actionId: idSchema }).withOutput<{ state: AssistantActionState }>(),
  cancelAction: defineOperation('member', { actionId: idSchema }).withOutput<{ state: AssistantActionState }>(),
};

import * as z from 'zod';
import { defineOperation, type ErrorTable } from '../operations/definition';
import { idSchema } from '../operations/fields';
import type { AssistantActionState } from './action';
import { cardReferenceSchema, MAX_CARD_COUNT, type AssistantAnswer } from './card';

export const ASSISTANT_TEXT_MAX_LENGTH = 1000;
export const MAX_PENDING_TEXT_COUNT = 4;

const textSchema = z.string().trim().min(1).max(ASSISTANT_TEXT_MAX_LENGTH);

export const assistantOperations = {
  assistantAsk: defineOperation('member', {
    text: textSchema,
    /** The member's earlier texts of a request whose answer had a `followUp`, oldest first. */
    pendingTexts: z.array(textSchema).max(MAX_PENDING_TEXT_COUNT).default([]),
    /** The cards last shown, to which "it" refers. */
    contextCards: z.array(cardReferenceSchema).max(MAX_CARD_COUNT).default([]),
  }).withOutput<AssistantAnswer>(),
  confirmAction: defineOperation('member', { actionId: idSchema }).withOutput<{ state: AssistantActionState }>(),
  cancelAction: defineOperation('member', { actionId: idSchema }).withOutput<{ state: AssistantActionState }>(),
};

export const assistantErrors = {
  action_expired: 'failed-precondition',
  action_record_changed: 'failed-precondition',
  action_not_pending: 'failed-precondition',
} satisfies ErrorTable;

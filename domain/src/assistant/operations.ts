import * as z from 'zod';
import { defineOperation, type ErrorTable } from '../operations/definition';
import { idSchema } from '../operations/fields';
import type { AssistantActionState } from './action';
import { cardReferenceSchema, type AssistantCard } from './card';

export const assistantOperations = {
  assistantAsk: defineOperation('member', {
    text: z.string().trim().min(1).max(1000),
    contextCards: z.array(cardReferenceSchema).max(20).optional(),
  }).withOutput<{ text: string; cards: AssistantCard[] }>(),
  confirmAction: defineOperation('member', { actionId: idSchema }).withOutput<{ state: AssistantActionState }>(),
  cancelAction: defineOperation('member', { actionId: idSchema }).withOutput<{ state: AssistantActionState }>(),
};

export const assistantErrors = {
  action_expired: 'failed-precondition',
  action_record_changed: 'failed-precondition',
  action_not_pending: 'failed-precondition',
} satisfies ErrorTable;

import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { idSchema, revisionShape } from '../operations/fields';
import { BUSINESS_INFO_SOURCE_ID } from './faq-entry';
import type { UnansweredQuestion } from './unanswered-question';

const faqFieldSchema = z.string().trim().min(1).max(LIMITS.faqFieldLength);
export const faqTextSchema = z.object({ question: faqFieldSchema, answer: faqFieldSchema });
export type FaqText = z.infer<typeof faqTextSchema>;
export const translatedTextSchema = z.string().trim().min(1).max(LIMITS.translationLength);
const questionKeyShape = { conversationId: idSchema, messageId: idSchema };

export const knowledgeOperations = {
  saveFaqEntry: defineOperation('settings', {
    ...revisionShape,
    faqEntryId: idSchema.refine((id) => id !== BUSINESS_INFO_SOURCE_ID, 'id is reserved').optional(),
    ...faqTextSchema.shape,
    /** The owner's own Arabic version. If omitted, a stored one is kept only while the original is unchanged. */
    translation: z.object({ question: translatedTextSchema, answer: translatedTextSchema }).optional(),
    /** The customer's question that the entry answers. It leaves the unanswered questions. */
    answeredQuestion: z.object(questionKeyShape).optional(),
  }).withOutput<{ faqEntryId: string }>(),
  deleteFaqEntry: defineOperation('settings', { ...revisionShape, faqEntryId: idSchema }),
  listUnansweredQuestions: defineOperation('settings', {}).withOutput<{
    questions: UnansweredQuestion[];
    hasMore: boolean;
  }>(),
  dismissUnansweredQuestion: defineOperation('settings', questionKeyShape),
};

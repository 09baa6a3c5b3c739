import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { idSchema, revisionShape } from '../operations/fields';
import { BUSINESS_INFO_SOURCE_ID } from './faq-entry';

const faqFieldSchema = z.string().trim().min(1).max(LIMITS.faqFieldLength);
export const faqTextSchema = z.object({ question: faqFieldSchema, answer: faqFieldSchema });
export type FaqText = z.infer<typeof faqTextSchema>;

export const knowledgeOperations = {
  saveFaqEntry: defineOperation('settings', {
    ...revisionShape,
    faqEntryId: idSchema.refine((id) => id !== BUSINESS_INFO_SOURCE_ID, 'id is reserved').optional(),
    ...faqTextSchema.shape,
  }).withOutput<{ faqEntryId: string }>(),
  deleteFaqEntry: defineOperation('settings', { ...revisionShape, faqEntryId: idSchema }),
};

import * as z from 'zod';
import { idSchema } from '../operations/fields';

export const cardReferenceSchema = z.object({
  kind: z.enum(['conversation', 'order', 'appointment', 'contact', 'action']),
  id: idSchema,
});

export type AssistantCard = z.infer<typeof cardReferenceSchema>;

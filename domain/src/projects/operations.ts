import * as z from 'zod';
import { translatedTextSchema } from '../knowledge/operations';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { hoursExceptionsSchema, hoursSchema } from './hours-schema';
import { PROJECT_TYPES } from './project';

function isTimezone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const nameSchema = createLineSchema(2, 60);
const timezoneSchema = z.string().trim().max(64).refine(isTimezone, 'expected an IANA timezone');
const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

export const projectsOperations = {
  createProject: defineOperation('user', {
    projectId: idSchema.optional(),
    name: nameSchema,
    type: z.enum(PROJECT_TYPES),
    timezone: timezoneSchema,
    hours: hoursSchema,
    currency: currencySchema.optional(),
  }).withOutput<{ projectId: string }>(),
  deleteProject: defineOperation('owner', {}),
  cancelProjectDeletion: defineOperation('owner', {}),
  updateProject: defineOperation('settings', {
    ...revisionShape,
    name: nameSchema.optional(),
    timezone: timezoneSchema.optional(),
    hours: hoursSchema.optional(),
    hoursExceptions: hoursExceptionsSchema.optional(),
    currency: currencySchema.optional(),
    businessInfo: z.string().trim().max(LIMITS.businessInfoLength).optional(),
    /** The owner's own Arabic versions of passages. Those of other passages are kept. */
    passageTranslations: z
      .array(z.object({ passage: z.string().max(LIMITS.businessInfoLength), translation: translatedTextSchema }))
      .max(LIMITS.translationsPerSave)
      .optional(),
    urgentReply: z.string().trim().max(LIMITS.faqFieldLength).optional(),
    waitThresholdMin: z.int().min(1).max(1440).optional(),
  }),
};

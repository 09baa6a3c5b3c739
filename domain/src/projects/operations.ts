import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation, type ErrorTable } from '../operations/definition';
import { createLineSchema, idSchema } from '../operations/fields';
import { hoursSchema } from './business-hours';
import { projectTypeSchema } from './project';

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
    type: projectTypeSchema,
    timezone: timezoneSchema,
    hours: hoursSchema,
    currency: currencySchema.optional(),
  }).withOutput<{ projectId: string }>(),
  updateProject: defineOperation('settings', {
    name: nameSchema.optional(),
    timezone: timezoneSchema.optional(),
    hours: hoursSchema.optional(),
    currency: currencySchema.optional(),
    businessInfo: z.string().trim().max(LIMITS.businessInfoLength).optional(),
    waitThresholdMin: z.int().min(1).max(1440).optional(),
  }),
};

export const projectsErrors = {
  project_limit_reached: 'resource-exhausted',
  wrong_project_type: 'failed-precondition',
} satisfies ErrorTable;

import * as z from 'zod';
import { LIMITS } from '../limits';
import { createLineSchema, localDateSchema } from '../operations/fields';
import { normalizeDigits } from '../text/normalize';
import { mergeShifts, type HoursException, type HoursRange } from './business-hours';

const timeOfDaySchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).trim().padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const hoursSchema = z
  .array(z.object({ day: z.int().min(0).max(6), open: timeOfDaySchema, close: timeOfDaySchema }))
  .max(28)
  .overwrite(mergeShifts) satisfies z.ZodType<HoursRange[]>;

export const hoursExceptionSchema = z
  .object({ name: createLineSchema(1, 60), from: localDateSchema, to: localDateSchema, hours: hoursSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'expected to >= from',
  }) satisfies z.ZodType<HoursException>;

export const hoursExceptionsSchema = z
  .array(hoursExceptionSchema)
  .max(LIMITS.hoursExceptionCount)
  .refine(
    (exceptions) => new Set(exceptions.map(({ from, to }) => from + to)).size === exceptions.length,
    'expected no two exceptions with equal from and to',
  );

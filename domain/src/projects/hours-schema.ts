import * as z from 'zod';
import { normalizeDigits } from '../text/normalize';

const timeOfDaySchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).trim().padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Day 0 is Sunday. A `close` that is not later than `open` falls on the next day. */
export const hoursSchema = z
  .array(z.object({ day: z.int().min(0).max(6), open: timeOfDaySchema, close: timeOfDaySchema }))
  .max(28);

export type HoursRange = z.infer<typeof hoursSchema>[number];

import { normalizeText, parseNumberInput, type ImportRowErrorReason } from '@tafaddal/domain';
import type * as z from 'zod';
import type { Cell } from '../files/table';
import { RowError } from './row-error';

const NOT_STATED = /^([-–—]+|n\/a)$/;
const YES = /^(نعم|اي|ايوه|صح|صواب|(متوفر|متاح|موجود)ه?|y|yes|true|1|available|in stock|[✓✔✅]\uFE0F?)$/;
const NO =
  /^(لا|كلا|خطا|غير (متوفر|متاح|موجود)ه?|نف[دذ]|n|no|false|0|unavailable|not available|out of stock|sold out|[✗✘❌])$/;
const DURATION = /^([\d.,٫]+) ?(?:د|دقيقه|دقايق|m|mins?|minutes?|(س|ساعه|ساعات|h|hrs?|hours?))?\.?$/;
const CLOCK_DURATION = /^0?(\d):([0-5]\d)(?::00)?$/;
const DURATION_WORDS = new Map([
  ['ربع ساعه', 15],
  ['نصف ساعه', 30],
  ['نص ساعه', 30],
  ['ساعه', 60],
  ['ساعه ونصف', 90],
  ['ساعه ونص', 90],
  ['ساعتان', 120],
  ['ساعتين', 120],
]);

/** Returns `value` as `schema` normalizes it, or throws a `RowError` with `reason`. */
export function validateCell<Value>(schema: z.ZodType<Value>, value: unknown, reason: ImportRowErrorReason): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new RowError(reason);
  return result.data;
}

/** False for a blank cell or a dash, which leave a stored value as it is. */
export function isStated(cell: Cell): boolean {
  return cell !== null && !NOT_STATED.test(normalizeText(String(cell)));
}

export function parseText<Value>(schema: z.ZodType<Value>, cell: Cell, missingReason: ImportRowErrorReason): Value {
  if (cell === null) throw new RowError(missingReason);
  // The text that the sheet shows for a date depends on the viewer's locale.
  if (cell instanceof Date) throw new RowError('cell_is_date');
  return validateCell(schema, String(cell), 'text_too_long');
}

export function parseYesNo(cell: Cell): boolean {
  const text = normalizeText(String(cell));
  if (!YES.test(text) && !NO.test(text)) throw new RowError('yes_no_invalid');
  return YES.test(text);
}

/** A bare number counts minutes. */
export function parseDurationMin(cell: Cell): number {
  // A workbook stores `1:30` as a time on the day of its epoch.
  const isClockTime = cell instanceof Date && cell.getUTCFullYear() <= 1904;
  const text = isClockTime ? new Date(+cell + 500).toISOString().slice(11, 19) : normalizeText(String(cell));
  const [, hours, minutes] = CLOCK_DURATION.exec(text) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);

  const [, amountText = '', hourUnit] = DURATION.exec(text) ?? [];
  const amount = parseNumberInput(amountText);
  const durationMin = amount.status === 'valid' ? amount.value * (hourUnit ? 60 : 1) : DURATION_WORDS.get(text);
  if (durationMin === undefined) throw new RowError('duration_invalid');
  return durationMin;
}

import * as z from 'zod';
import type { ReportIssue } from '../channel-adapter';

/** Far above what a provider allows, and far below the size limit of a Firestore document. */
const MAX_TEXT_LENGTH = 65_536;
const MAX_LABEL_LENGTH = 200;
const MAX_TIMESTAMP_MS = Date.UTC(3000, 0);

/** Firestore refuses unpaired surrogates. */
function toStorableText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  return text.slice(0, maxLength).toWellFormed();
}

export const externalIdSchema = z
  .union([z.string().min(1).max(512), z.int()])
  .transform((id) => toStorableText(String(id)));

/** An absent or malformed value is the empty string, so that it does not invalidate its message. */
export const textSchema = z
  .string()
  .catch('')
  .transform((text) => toStorableText(text));

export const labelSchema = textSchema.transform((text) => toStorableText(text.trim(), MAX_LABEL_LENGTH));

export const urlSchema = z
  .url({ protocol: /^https?$/ })
  .max(4096)
  .optional()
  .catch(undefined);

const numberSchema = z.union([z.number(), z.string().min(1).transform(Number)]);

export const amountSchema = numberSchema.pipe(z.number().min(0).max(Number.MAX_SAFE_INTEGER));
export const latitudeSchema = numberSchema.pipe(z.number().min(-90).max(90));
export const longitudeSchema = numberSchema.pipe(z.number().min(-180).max(180));

export function createTimestampSchema(unitMs: number): z.ZodType<Date | undefined> {
  return numberSchema
    .transform((value) => value * unitMs)
    .pipe(z.number().positive().max(MAX_TIMESTAMP_MS))
    .transform((time) => new Date(time))
    .optional()
    .catch(undefined);
}

const uncheckedListSchema = z.array(z.unknown());

/** An array whose invalid elements are dropped. Any other value is the empty array. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return uncheckedListSchema
    .catch([])
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

/** The valid elements of `list`, the optional array in the field `fieldName`. Reports whatever it drops. */
export function parseList<Item>(
  itemSchema: z.ZodType<Item>,
  list: unknown,
  fieldName: string,
  reportIssue?: ReportIssue,
): Item[] {
  const { data: items = [], success } = uncheckedListSchema.safeParse(list ?? []);
  if (!success) reportIssue?.(`${fieldName}: invalid_type`);
  return items.flatMap((item) => {
    const { data, error } = itemSchema.safeParse(item);
    for (const { path, code } of error?.issues ?? []) reportIssue?.(`${[fieldName, ...path].join('.')}: ${code}`);
    return data ?? [];
  });
}

/** An object that counts as absent if it is malformed. */
export function createOptionalSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>> | undefined> {
  return z.object(shape).optional().catch(undefined);
}

export function joinTexts(texts: (string | undefined)[], separator = '\n'): string {
  return toStorableText(texts.filter(Boolean).join(separator));
}

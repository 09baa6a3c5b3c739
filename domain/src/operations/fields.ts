import * as z from 'zod';
import { CODE_LENGTH, LOCALES } from '../auth/user';
import { ID_PATTERN } from '../document-id';
import { normalizeDigits, normalizeLine, removeInvisibleCharacters } from '../text/normalize';

export const idSchema = z.string().regex(ID_PATTERN);

/** Part of every edit: the `revision` that the caller saw, or null if the record must not exist yet. */
export const revisionShape = { expectedRevision: z.int().min(0).nullish() };

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeDigits(removeInvisibleCharacters(text)).trim().toLowerCase())
  .min(1)
  .max(254)
  .pipe(z.email());

export const codeSchema = z
  .string()
  .overwrite((text) => normalizeDigits(removeInvisibleCharacters(text)).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

export const localDateSchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).trim())
  .pipe(z.iso.date());

export const localeSchema = z.enum(LOCALES);

/** Single-line text such as a name. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).min(minLength).max(maxLength);
}

export const displayNameSchema = createLineSchema(1, 60);

import * as z from 'zod';
import { normalizeDigits, normalizeLine, removeInvisibleCharacters } from '../text/normalize';

/** Firestore reserves ids of the form `__name__`. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeDigits(removeInvisibleCharacters(text)).trim().toLowerCase())
  .min(1)
  .max(254)
  .pipe(z.email());

export const CODE_LENGTH = 6;

export const codeSchema = z
  .string()
  .overwrite((text) => normalizeDigits(removeInvisibleCharacters(text)).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

export const localeSchema = z.enum(['ar', 'en']);
export type Locale = z.infer<typeof localeSchema>;

/** Single-line text such as a name. */
export function createLineSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeLine).min(minLength).max(maxLength);
}

/** A stored document together with its document id. */
export type WithId<Data> = Data & { id: string };

import type { ProjectType } from '../projects/project';

const REPLACEMENTS: [RegExp, string][] = [
  // The lookahead skips the name of a `{{placeholder}}`.
  [/\bcustomer(?=s?\b)(?![^{]*}})/g, 'patient'],
  [/\bCustomer(?=s?\b)/g, 'Patient'],
  // Both nouns take the same prefixes and suffixes, except that the final ى of مرضى becomes ا before a pronoun.
  [/عميل/g, 'مريض'],
  [/عملا[ءؤئ](?=\p{L})/gu, 'مرضا'],
  [/عملاء/g, 'مرضى'],
];

/**
 * For a clinic, copies a tree of the product's own texts with patient in place of customer, in Arabic and English.
 * Apply it before interpolation, so that users' text is unchanged. A text that is a function is not converted.
 */
export function applyProjectWording<Texts>(texts: Texts, projectType: ProjectType): Texts {
  if (projectType !== 'clinic') return texts;
  if (typeof texts === 'string') {
    return REPLACEMENTS.reduce<string>((text, [pattern, noun]) => text.replace(pattern, noun), texts) as Texts;
  }
  if (Array.isArray(texts)) return texts.map((item) => applyProjectWording(item, projectType)) as Texts;
  if (typeof texts !== 'object' || texts === null) return texts;
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, applyProjectWording(value, projectType)]),
  ) as Texts;
}

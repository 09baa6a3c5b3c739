import { findPersonalData } from './find-personal-data';
import { formatPlaceholder, PLACEHOLDER } from './placeholder';

/** The original text of each placeholder, such as `{ '[NUMBER_1]': '050 123 4567' }`. */
export type Placeholders = Record<string, string>;

export interface RedactedText {
  text: string;
  placeholders: Placeholders;
}

/**
 * Replaces e-mail addresses, long digit runs (phones, cards, national ids, IBANs) and labelled secrets such as
 * `cvv 123` with placeholders. Prices, times, dates, quantities and other numbers of up to six digits stay.
 */
export function redactPersonalData(text: string): RedactedText {
  // A placeholder that the customer typed is never assigned, so restoring leaves it as typed.
  const typedPlaceholders = new Set(text.match(PLACEHOLDER));
  const placeholderByValue = new Map<string, string>();
  const placeholders: Placeholders = {};
  let placeholderIndex = 0;
  let redactedText = '';
  let offset = 0;
  for (const { kind, start, end } of findPersonalData(text)) {
    const value = text.slice(start, end);
    let placeholder = placeholderByValue.get(value);
    while (placeholder === undefined || typedPlaceholders.has(placeholder)) {
      placeholder = formatPlaceholder(kind, ++placeholderIndex);
    }
    placeholderByValue.set(value, placeholder);
    placeholders[placeholder] = value;
    redactedText += text.slice(offset, start) + placeholder;
    offset = end;
  }
  return { text: redactedText + text.slice(offset), placeholders };
}

/** Replaces each known placeholder with its original text, in one pass. */
export function restorePersonalData(text: string, placeholders: Placeholders): string {
  return text.replace(PLACEHOLDER, (placeholder) => placeholders[placeholder] ?? placeholder);
}

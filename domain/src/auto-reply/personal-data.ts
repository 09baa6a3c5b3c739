import { normalizeDigits } from '../text/normalize';

/** The original text of each placeholder, such as `{ '[NUMBER_1]': '050 123 4567' }`. */
export type Placeholders = Record<string, string>;

export interface RedactedText {
  text: string;
  placeholders: Placeholders;
}

const PLACEHOLDER = /\[(?:NUMBER|EMAIL)_\d+\]/g;
const PERSONAL_DATA = /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+|\+?\p{Nd}(?:[ ().-]{0,2}\p{Nd}){7,}/gu;

export function redactPersonalData(text: string): RedactedText {
  const placeholders: Placeholders = {};
  const reserved = new Set(text.match(PLACEHOLDER));
  let index = 0;
  const redacted = text.replace(PERSONAL_DATA, (value) => {
    let placeholder: string;
    do {
      placeholder = `[${normalizeDigits(value).includes('@') ? 'EMAIL' : 'NUMBER'}_${++index}]`;
    } while (reserved.has(placeholder));
    placeholders[placeholder] = value;
    return placeholder;
  });
  return { text: redacted, placeholders };
}

export function restorePersonalData(text: string, placeholders: Placeholders): string {
  return text.replace(PLACEHOLDER, (placeholder) => placeholders[placeholder] ?? placeholder);
}

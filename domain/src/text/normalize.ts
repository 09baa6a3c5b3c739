const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Converts Arabic-Indic and Persian digits to ASCII digits. The length of `text` is preserved. */
export function normalizeDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (codePoint >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}

/** Removes the zero-width and bidirectional control characters that pasted right-to-left text carries. */
export function removeInvisibleCharacters(text: string): string {
  // A joiner (U+200D) before a symbol is part of an emoji.
  return text.replace(/\u200D(?!\p{So})|[\u061C\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu, '');
}

/** Removes invisible and control characters, and collapses whitespace. */
export function normalizeLine(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/(?!\s)\p{Cc}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** `maxLength` counts code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}

/** Folds letter case, digit script, diacritics, tatweel and Arabic spelling variants, for comparison only. */
export function normalizeText(text: string): string {
  return normalizeDigits(removeInvisibleCharacters(text))
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\u064B-\u065F\u0670]|\u0640/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/ة/g, 'ه')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

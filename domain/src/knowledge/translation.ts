import { findLinks } from '../text/links';

export interface SourceText {
  question: string;
  answer: string;
}

export interface TranslatableText extends SourceText {
  /** The Arabic version. Absent until one is made, and null if the AI service's version was rejected. */
  translation?: SourceText | null;
}

export function hasArabicLetter(text: string): boolean {
  return /[\u0621-\u064A\uFB50-\uFDFB\uFE70-\uFEFC]/.test(text);
}

/** Whether `text` has words and none of them is Arabic. Links, e-mail addresses and handles are not words. */
export function isForeignText(text: string): boolean {
  const isWord = (token: string): boolean => /\p{L}/u.test(token) && !token.includes('@') && !findLinks(token)[0];
  return !hasArabicLetter(text) && text.split(/\s+/).some(isWord);
}

export function needsTranslation({ question, answer }: SourceText): boolean {
  return isForeignText(question) || isForeignText(answer);
}

export function isTranslationPending(source: TranslatableText): boolean {
  return source.translation === undefined && needsTranslation(source);
}

export function isSameSourceText(first: SourceText, second: SourceText): boolean {
  return first.question === second.question && first.answer === second.answer;
}

/** `text` with its own translation, or else with that of `storedText` if the original is unchanged. */
export function keepTranslation(text: TranslatableText, storedText: TranslatableText | null): TranslatableText {
  const { question, answer } = text;
  const translation = text.translation ?? (storedText && isSameSourceText(text, storedText) && storedText.translation);
  return { question, answer, ...(translation && needsTranslation(text) && { translation }) };
}

/** What customers receive for `source`. Null if it has neither Arabic of its own nor a translation. */
export function getArabicText(source: TranslatableText): SourceText | null {
  if (!needsTranslation(source)) return source;
  const { question, answer, translation } = source;
  if (!translation) return hasArabicLetter(question + answer) ? source : null;
  return {
    question: isForeignText(question) ? translation.question : question,
    answer: isForeignText(answer) ? translation.answer : answer,
  };
}

import { normalizeText } from '../text/normalize';
import type { FaqEntry } from './faq-entry';

/** Normalizes `entries` once, and returns a function that finds those containing every word of a query. */
export function createFaqSearch<Entry extends Pick<FaqEntry, 'question' | 'answer'>>(
  entries: Entry[],
): (query: string) => Entry[] {
  const index = entries.map((entry) => ({ entry, text: normalizeText(`${entry.question} ${entry.answer}`) }));
  return (query) => {
    const words = normalizeText(query).split(' ');
    return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ entry }) => entry);
  };
}

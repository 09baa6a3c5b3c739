import { normalizeText } from '@tafaddal/domain';

/** Terms separated by whitespace. An underscore joins the words of a phrase. */
export type TermList = string;

const LETTER_VARIANTS: Record<string, string> = { ظ: 'ض', ذ: 'د', ث: 'ت', چ: 'ج', گ: 'ك', ڭ: 'ك', ڤ: 'ف' };

/** Extends `normalizeText` by merging the letters that dialects interchange and dropping hamza and apostrophes. */
export function foldSpelling(text: string): string {
  return normalizeText(text)
    .replace(/[ء'’]/g, '')
    .replace(/[ظذثچگڭڤ]/g, (letter) => LETTER_VARIANTS[letter] ?? letter);
}

function splitTerms(terms: TermList): string[] {
  return terms.trim().split(/\s+/);
}

/** Returns every concatenation of one term from each list. The term `-` is the empty string. */
export function combineTerms(...lists: TermList[]): TermList {
  return lists
    .map((list) => splitTerms(list).map((term) => (term === '-' ? '' : term)))
    .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail)))
    .join(' ');
}

/**
 * Returns a lookup from a folded term to its entry; the first definition of a key takes precedence.
 * The index is built on first use, because the app imports `domain` but never calls a detector.
 */
export function createLexicon<Entry>(
  listDefinitions: () => [Entry, TermList][],
  listKeys: (term: string) => string[] = (term) => [term],
): (key: string) => Entry | undefined {
  let index: Map<string, Entry> | undefined;
  const listIndexRows = ([entry, terms]: [Entry, TermList]): [string, Entry][] =>
    splitTerms(foldSpelling(terms))
      .flatMap((term) => listKeys(term.replaceAll('_', ' ')))
      .map((key) => [key, entry]);
  return (key) => {
    index ??= new Map(listDefinitions().flatMap(listIndexRows).reverse());
    return index.get(key);
  };
}

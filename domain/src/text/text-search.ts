import { normalizeText } from './normalize';

/** Normalizes the texts of `items` once, and returns a function that finds those containing every word of a query. */
export function createTextSearch<Item>(items: Item[], getText: (item: Item) => string): (query: string) => Item[] {
  const index = items.map((item) => ({ item, text: normalizeText(getText(item)) }));
  return (query) => {
    const words = normalizeText(query).split(' ');
    return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
  };
}

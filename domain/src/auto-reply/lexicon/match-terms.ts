const MAX_PHRASE_WORD_COUNT = 4;

/** A word or phrase split into its stem and the particles that Arabic attaches in front of it. */
export interface Segmentation {
  stem: string;
  hasConjunction: boolean;
  preposition: string | null;
  hasArticle: boolean;
}

export interface Term<Entry> extends Segmentation {
  entry: Entry | undefined;
}

/** Lists each possible segmentation of `text`, starting with the one that removes nothing. */
function listSegmentations(text: string): Segmentation[] {
  const segmentations: Segmentation[] = [{ stem: text, hasConjunction: false, preposition: null, hasArticle: false }];
  const addSegmentations = (clitic: RegExp, getChanges: (stem: string) => Partial<Segmentation>): void => {
    for (const segmentation of segmentations.filter(({ stem }) => clitic.test(stem))) {
      segmentations.push({ ...segmentation, ...getChanges(segmentation.stem) });
    }
  };
  addSegmentations(/^[وف](\S\S|\d)/, (stem) => ({ stem: stem.slice(1), hasConjunction: true }));
  // The article loses its alef after the preposition ل.
  addSegmentations(/^[بلع](\S\S|\d)/, (stem) => ({
    stem: stem.replace(/^لل/, 'لال').slice(1),
    preposition: stem.charAt(0),
  }));
  addSegmentations(/^ه?ال(\S\S|\d)/, (stem) => ({ stem: stem.replace(/^ه?ال/, ''), hasArticle: true }));
  return segmentations;
}

type FindEntry<Entry> = (segmentation: Segmentation) => Entry | undefined;

function matchLongestTerm<Entry>(words: string[], findEntry: FindEntry<Entry>): Term<Entry> {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    for (const segmentation of listSegmentations(words.slice(0, wordCount).join(' '))) {
      const entry = findEntry(segmentation);
      if (entry !== undefined) return { ...segmentation, entry };
    }
  }
  return { stem: words[0] ?? '', hasConjunction: false, preposition: null, hasArticle: false, entry: undefined };
}

/** Groups `words` into the longest terms that `findEntry` knows. An unknown word is a term without an entry. */
export function matchTerms<Entry>(words: string[], findEntry: FindEntry<Entry>): Term<Entry>[] {
  const terms: Term<Entry>[] = [];
  for (let index = 0; index < words.length;) {
    const term = matchLongestTerm(words.slice(index, index + MAX_PHRASE_WORD_COUNT), findEntry);
    terms.push(term);
    index += term.stem.split(' ').length;
  }
  return terms;
}

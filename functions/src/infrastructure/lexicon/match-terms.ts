const MAX_PHRASE_WORD_COUNT = 4;

/** The particles that Arabic attaches in front of a word. */
export interface Clitics {
  hasConjunction: boolean;
  preposition: string | null;
  hasArticle: boolean;
}

interface Segmentation extends Clitics {
  stem: string;
}

export interface Term<Entry> extends Segmentation {
  entry: Entry | undefined;
}

/** Lists each possible segmentation of `word`, starting with the one that removes nothing. */
function listSegmentations(word: string): Segmentation[] {
  const segmentations: Segmentation[] = [{ stem: word, hasConjunction: false, preposition: null, hasArticle: false }];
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

type FindEntry<Entry> = (stem: string, clitics: Clitics) => Entry | undefined;

function matchLongestTerm<Entry>(words: string[], findEntry: FindEntry<Entry>): Term<Entry> {
  const segmentations = listSegmentations(words[0] ?? '');
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const followingWords = ['', ...words.slice(1, wordCount)].join(' ');
    for (const segmentation of segmentations) {
      const stem = segmentation.stem + followingWords;
      const entry = findEntry(stem, segmentation);
      if (entry !== undefined) return { ...segmentation, stem, entry };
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

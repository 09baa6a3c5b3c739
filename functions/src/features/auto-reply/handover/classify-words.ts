import { createLexicon, foldSpelling } from '@server/infrastructure/lexicon/lexicon';
import { matchTerms, type Clitics, type Term } from '@server/infrastructure/lexicon/match-terms';
import { listArabicVerbs } from './arabic-verbs';
import { listArabicNouns, listArabicParticles } from './arabic-words';
import { listArabiziWords, listEuropeanWords, SHORT_ARABIZI_WORDS } from './latin-words';
import type { WordClass } from './word-class';

// People omit the space after a word whose last letter does not join the next: اريدالتحدث.
const WORD_OR_PUNCTUATION = /(?:اريد|عايز|عاوز)(?=[ام][ء-ي]{3})|[ء-ي]+|[a-z\d]+|[.,;:!?،؛؟]/g;
const MIN_MISSPELLED_WORD_LENGTH = 5;
const CLASSES_WITH_ARTICLE: WordClass[] = [
  'staff',
  'department',
  'professional',
  'human',
  'bot',
  'machine',
  'real',
  'useless',
];
const CLASSES_WITH_PREPOSITION: WordClass[] = [...CLASSES_WITH_ARTICLE, 'someone', 'one', 'filler'];
const CLASSES_WITH_MISSPELLINGS: WordClass[] = ['staff', 'human', 'someone', 'talk'];

/** Drops the inner vowels and doubled letters of a Latin-script word, which Arabizi writers choose freely. */
function getSkeleton(term: string): string {
  return term
    .replace(/y\b/g, 'i')
    .replace(/[aeiou]+/g, 'a')
    .replace(/(.)\1+/g, '$1')
    .replace(/\Ba\B/g, '');
}

/** Lists the spellings of `term` with one inner letter dropped, swapped with the next, or changed to another vowel. */
function listMisspellings(term: string): string[] {
  if (term.length < MIN_MISSPELLED_WORD_LENGTH) return [];
  return [...term.slice(1, -1)].flatMap((letter, index) => {
    const head = term.slice(0, index + 1);
    const tail = term.slice(index + 2);
    // In a shorter word another vowel makes another word: staff, stuff.
    const vowels = term.length > MIN_MISSPELLED_WORD_LENGTH + 1 && 'aeiou'.includes(letter) ? [...'aeiou'] : [];
    return [head + tail, head + tail.charAt(0) + letter + tail.slice(1), ...vowels.map((vowel) => head + vowel + tail)];
  });
}

const findExact = createLexicon(() => [
  ...listArabicParticles(),
  ...listArabicNouns(),
  ...listArabicVerbs(),
  ...listEuropeanWords(),
  ...SHORT_ARABIZI_WORDS,
]);
const findBySkeleton = createLexicon(listArabiziWords, (term) => [getSkeleton(term)]);
const findMisspelled = createLexicon(
  () => listEuropeanWords().filter(([wordClass]) => CLASSES_WITH_MISSPELLINGS.includes(wordClass)),
  listMisspellings,
);

function findWordClass(stem: string, { preposition, hasArticle }: Clitics): WordClass | undefined {
  const wordClass =
    findExact(stem) ??
    findExact(stem.replace(/(.)\1{2,}/g, '$1$1')) ??
    findExact(stem.replace(/(.)\1{2,}/g, '$1')) ??
    // A doubled final ت is the past tense, not an elongation.
    findExact(stem.replace(/(?!تت$)(.)\1+/g, '$1')) ??
    findBySkeleton(getSkeleton(stem)) ??
    findMisspelled(stem);
  if (wordClass === undefined) return undefined;
  // With the article, أحد (someone) is Sunday.
  if (hasArticle && !CLASSES_WITH_ARTICLE.includes(wordClass)) return undefined;
  return preposition && !CLASSES_WITH_PREPOSITION.includes(wordClass) ? undefined : wordClass;
}

function classifyUnlistedWord(word: string): WordClass {
  if (/^[a-z\d]/.test(word)) return 'latin';
  return /^[ء-ي]/.test(word) ? 'other' : 'boundary';
}

function classifyTerm({ stem, preposition, entry }: Term<WordClass>): WordClass[] {
  const wordClass = entry ?? classifyUnlistedWord(stem);
  return preposition ? ['with', wordClass] : [wordClass];
}

/** Returns the class of each word or phrase of `text`, without fillers. A line break is a boundary. */
export function classifyWords(text: string): WordClass[] {
  const words = foldSpelling(text.replaceAll('\n', '.')).match(WORD_OR_PUNCTUATION) ?? [];
  return matchTerms(words, findWordClass)
    .flatMap(classifyTerm)
    .filter((wordClass) => wordClass !== 'filler');
}

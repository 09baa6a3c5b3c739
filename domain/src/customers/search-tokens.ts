import { normalizeText, truncateText } from '../text/normalize';
import type { Customer, CustomerDetails } from './customer';

/** A token is a field name, which Firestore limits to 1,500 bytes, and normalization expands ligatures such as ﷺ. */
const MAX_NORMALIZED_LENGTH = 200;

/** "عبد الله" is one name however it is spaced, and separators inside a number do not split it. */
function normalizeWords(text: string): string {
  return truncateText(normalizeText(text), MAX_NORMALIZED_LENGTH)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/(^| )عبد /g, '$1عبد')
    .replace(/(\d) (?=\d)/g, '$1');
}

/** Joins compounds whose parts are names too, such as "أبو بكر" and "نور الدين". */
function joinCompounds(words: string): string {
  return words.replace(/(^| )ابو /g, '$1ابو').replace(/ (الدين|الله)(?= |$)/g, '$1');
}

function removeArticle(word: string): string {
  return word.replace(/^ال(?=.{3})/, '');
}

function removeDialingPrefix(word: string): string {
  return word.replace(/^(00|0(?!0))(?=\d+$)/, '');
}

function listPrefixes(word: string): string[] {
  return [...word].map((_character, index, characters) => characters.slice(0, index + 1).join(''));
}

function createFullNameToken(words: string): string {
  return `=${words.replaceAll(' ', '')}`;
}

/** Equal for the usual spellings of one whole word, such as داود and داوود, or سارا and سارة. */
function createSpellingToken(word: string): string {
  return `~${word.replace(/([وي])\1+/g, '$1').replace(/(?<=..)اء?$/, 'ه')}`;
}

/** Every prefix and the spelling token of each word in `name`, the whole of `name`, and every substring of each number. */
export function createSearchTokens({
  name,
  phone,
  mergedPhones = [],
}: CustomerDetails & Pick<Customer, 'mergedPhones'>): Customer['searchTokens'] {
  const words = normalizeWords(name ?? '');
  const wordVariants = `${words} ${joinCompounds(words)}`
    .split(' ')
    .flatMap((word) => [word, removeArticle(word), removeDialingPrefix(word)]);
  const digitSuffixes = [phone ?? '', ...mergedPhones]
    .map(normalizeWords)
    .flatMap((digits) => [...digits].map((_digit, index) => digits.slice(index)));
  const tokens = [...wordVariants, ...digitSuffixes].flatMap(listPrefixes);
  if (words) tokens.push(createFullNameToken(words));
  const wholeWords = wordVariants.flatMap((word) => (word ? [word, word.replace(/^عبد(?=ال)/, '')] : []));
  tokens.push(...wholeWords.map(createSpellingToken));
  return Object.fromEntries(tokens.map((token) => [token, true]));
}

/** The tokens of `name` as an array, which a query can filter on together with an order. */
export function createNameTokens(name: string | null): string[] {
  return Object.keys(createSearchTokens({ name, phone: null }));
}

/**
 * A customer matches `query` if they have all tokens of any one set. The exact set comes first, so that a customer
 * named only "محمد" is not lost among the many whose name begins with it.
 */
export function createQueryTokenSets(query: string): string[][] {
  const words = normalizeWords(query);
  if (!words) return [];
  const exactToken = /^\d+$/.test(words) ? words : createFullNameToken(words);
  const prefixTokens = joinCompounds(words).split(' ').map(removeArticle).map(removeDialingPrefix);
  return prefixTokens[0] === exactToken ? [[exactToken]] : [[exactToken], [...new Set(prefixTokens)]];
}

/** Further sets, for other spellings of `query`. In the second, its last word is still being typed. */
export function createSpellingTokenSets(query: string): string[][] {
  const words = joinCompounds(normalizeWords(query)).split(' ');
  if (!/[ء-ي]/.test(words.join(''))) return [];
  const tokens = words.map(createSpellingToken);
  const lastPrefix = words.slice(-1).map(removeArticle).map(removeDialingPrefix);
  return words.length > 1 ? [tokens, [...tokens.slice(0, -1), ...lastPrefix]] : [tokens];
}

export function matchesCustomerQuery(
  customer: CustomerDetails,
  query: string,
  extraTokenSets: string[][] = [],
): boolean {
  const searchTokens = createSearchTokens(customer);
  return [...createQueryTokenSets(query), ...extraTokenSets].some((tokens) =>
    tokens.every((token) => searchTokens[token] === true),
  );
}

/**
 * How closely `query` identifies a search result that has `name`. `leading` means the name's first whole words, or a
 * phone number. A `partial` match, such as نور for نورهان or another word order, may be another person.
 */
export function rankNameMatch(name: string | null, query: string): 'exact' | 'leading' | 'partial' {
  const [nameWords, queryWords] = [normalizeWords(name ?? ''), normalizeWords(query)];
  if (!queryWords) return 'partial';
  if (createFullNameToken(nameWords) === createFullNameToken(queryWords)) return 'exact';
  const isLeading = `${joinCompounds(nameWords)} `.startsWith(`${joinCompounds(queryWords)} `);
  return isLeading || /^\d+$/.test(queryWords) ? 'leading' : 'partial';
}

import { normalizeText } from '@tafaddal/domain';

const TITLE = /^(?:د|(?:ال|لل)?(?:دكتور|طبيب)ه?|dr|doctor)$/;

function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/(^| )عبد /g, '$1عبد')
      .match(/\p{L}+/gu) ?? []
  );
}

/** The length of the longest run of `nameWords` that follows a title in `words`. */
function countMatchedWords(words: string[], nameWords: string[]): number {
  const counts = words.map((word, index) =>
    TITLE.test(word) ? [...words.slice(index + 1), ''].findIndex((next) => !nameWords.includes(next)) : 0,
  );
  return Math.max(0, ...counts);
}

/**
 * The members of `staff` whom the last of `texts` that names any, as in «مع د. عمر», matches best; otherwise all. The
 * server does this because the AI service receives no staff names.
 */
export function selectNamedStaff<Member extends { displayName: string }>(staff: Member[], texts: string[]): Member[] {
  for (const words of texts.map(splitWords).reverse()) {
    const counts = staff.map(({ displayName }) => countMatchedWords(words, splitWords(displayName)));
    const maxCount = Math.max(0, ...counts);
    if (maxCount > 0) return staff.filter((_member, index) => counts[index] === maxCount);
  }
  return staff;
}

/** Brand names such as Apple Pay stay in Latin letters in an Arabic sentence, so they count for less. */
const CAPITALIZED_WORD_WEIGHT = 0.3;
const LOWERCASE_WORD_WEIGHT = 1.5;
const PERSIAN_OR_URDU_LETTER = /[یکژےںہھٹڈڑ]/;
const MAX_PERSIAN_OR_URDU_SHARE = 0.2;

export function isArabicText(text: string): boolean {
  const words = text.match(/[\p{L}\p{M}]+/gu) ?? [];
  const arabicWords: string[] = [];
  let foreignWeight = 0;
  for (const word of words) {
    if (/\p{Script=Arabic}/u.test(word)) arabicWords.push(word);
    else foreignWeight += /^\p{Lu}/u.test(word) ? CAPITALIZED_WORD_WEIGHT : LOWERCASE_WORD_WEIGHT;
  }
  const persianOrUrduCount = arabicWords.filter((word) => PERSIAN_OR_URDU_LETTER.test(word)).length;
  return arabicWords.length > foreignWeight && persianOrUrduCount <= arabicWords.length * MAX_PERSIAN_OR_URDU_SHARE;
}

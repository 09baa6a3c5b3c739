/** Shorter groups are ranges or lists, such as `9 - 5`, which read in the direction of their sentence. */
const MIN_DIGIT_COUNT = 7;

const DIGIT = '[0-9٠-٩۰-۹]';
const DIGITS = new RegExp(DIGIT, 'g');
const ISOLATED_TEXT = String.raw`[\u2066\u202A\u202D][^\u2069\u202C]*`;
/** A link or an address, or a Latin word and the ASCII digits that take their direction from it, as in an IBAN. */
const LATIN_TEXT = String.raw`[A-Za-z][!-\-0-?A-~]*(?:[./@]\S+|\.?(?: [+(\d][!-~]*)*)`;
const TIME_OR_AMOUNT = `${DIGIT}+(?:[:,٬]${DIGIT}+)*`;
const GROUPS = String.raw`(?:\(\+?${DIGIT}+\)|\+?${DIGIT})(?:(?:[ \u00A0./]| ?[-–] ?)?(?:${DIGIT}|\(${DIGIT}+\)))*${DIGIT}`;
// It has no lookbehind, which the browsers of some web chat visitors cannot parse.
const CANDIDATE = new RegExp(
  String.raw`${ISOLATED_TEXT}|${LATIN_TEXT}|(${GROUPS})(?![:,٬]?${DIGIT}|[.-]?[A-Za-z@_])|${TIME_OR_AMOUNT}`,
  'g',
);
const INNER_SPACE = new RegExp(`(${DIGIT}) (?=${DIGIT})`, 'g');

function replaceDigitGroups(text: string, getReplacement: (groups: string) => string): string {
  if (/[A-Za-z]/.test(text) && !/[\u0590-\u08FF]/.test(text)) return text;
  return text.replace(CANDIDATE, (match, groups: string | undefined) => {
    if (!groups || !/[\s+(–-]/.test(groups) || (groups.match(DIGITS)?.length ?? 0) < MIN_DIGIT_COUNT) return match;
    return getReplacement(groups);
  });
}

/**
 * Adds the invisible marks that keep `+962 79 123 4567` in order in right-to-left text. They go around a number, never
 * inside it or a link. Apply it where text is shown or sent, not where it is stored. It is idempotent.
 */
export function isolateDigitGroups(text: string): string {
  // Groups of Arabic-Indic digits reverse even in left-to-right text, so they need an override too.
  return replaceDigitGroups(text, (groups) =>
    /[٠-٩]/.test(groups) ? `\u2066\u202D${groups}\u202C\u2069` : `\u2066${groups}\u2069`,
  );
}

/**
 * Keeps `079 123 4567` in order in an editable field, where invisible marks would take caret positions. The bidirectional
 * algorithm reads a no-break space between two digits as part of the number. The length of `text` is unchanged.
 */
export function joinDigitGroups(text: string): string {
  if (!/[\u0590-\u08FF]/.test(text)) return text;
  return replaceDigitGroups(text, (groups) => groups.replace(INNER_SPACE, '$1\u00A0'));
}

/** The inverse of `joinDigitGroups`, also after an edit that deleted a digit beside a no-break space. */
export function separateDigitGroups(text: string): string {
  return text.replaceAll('\u00A0', ' ');
}

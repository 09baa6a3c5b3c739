import { normalizeDigits } from '@tafaddal/domain';
import { AMOUNT_LABEL, CONTACT_LABEL, SECRET_LABEL, UNIT } from './context-words';
import type { PlaceholderKind } from './placeholder';

/** The length of the shortest local phone number. Order numbers below it stay readable. */
const MIN_DIGIT_COUNT = 7;
const CONTEXT_LENGTH = 32;

const INVISIBLE = String.raw`\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF`;
const KEYCAP = String.raw`\uFE0F\u20E3`;
const EMAIL_CHARACTER = String.raw`\p{Script=Latin}\d_${INVISIBLE}\-`;
const EMAIL_DOMAIN = String.raw`[${EMAIL_CHARACTER}]{1,63}(?:\.[${EMAIL_CHARACTER}]{1,63}){0,8}[.,][a-z]{2,24}`;
const EMAIL = String.raw`[${EMAIL_CHARACTER}.+%']{1,64}(?: ?[@＠] ?${EMAIL_DOMAIN}|[@＠][a-z]{2,63})`;
const IBAN = String.raw`\b[a-z]{2}\d\d ?[a-z\d]{4}(?:[ \-]?(?=[a-z]{0,3}\d)[a-z\d]{4}){3,6}(?:[ \-]?\d{1,3})?\b`;

const SEPARATOR = String.raw`[\p{Zs}\t\p{Pd}−ـ_.٫·/\\\(\)\[\]${KEYCAP}${INVISIBLE}]`;
/** These also divide a list of numbers, so they join only groups that begin as a phone or card number does. */
const LIST_SEPARATOR = String.raw` ?[,،٬;؛:*\|~\n] ?`;

const DAY = String.raw`(?:[0-2]?\d|3[01])`;
const YEAR = String.raw`(?:19|20|14)\d\d`;
const DATE = String.raw`${YEAR}[./\-]${DAY}[./\-]${DAY}|${DAY}[./\-]${DAY}[./\- ]${YEAR}`;
const SHORT_DATE = String.raw`${DAY}/${DAY}(?:/\d\d)?`;
const TIME = String.raw`[0-2]?\d(?::[0-5]\d){1,2}|[0-2]?\d\.[0-5]\d ?[\-–] ?[0-2]?\d\.[0-5]\d`;
const QUANTITY = String.raw`\d{1,5}(?:[.٫]\d{1,3})? ?${UNIT}`;
/** What makes `03/12` the start of a phone number in `03/12 34 56`. */
const FURTHER_GROUP = String.raw`${SEPARATOR}{1,4}(?!${SHORT_DATE}|${TIME}|${QUANTITY}|\d{${MIN_DIGIT_COUNT}})\d`;
const DATE_OR_TIME = String.raw`(?:${DATE}|${TIME}|${SHORT_DATE}(?!${FURTHER_GROUP}))(?![./:]?\d|-\d{3})`;

const COMPLETE_NUMBER = String.raw`(?:\p{Nd}(?:${SEPARATOR}{0,4}|${LIST_SEPARATOR})){8}`;
/** Ends a digit run, so that `2` survives in `050 123 4567 2 كيلو`. */
const NEXT_VALUE = String.raw`(?<=\s)(?:${DATE_OR_TIME}|(?<=\d{10}[,،]?\s)|(?=${QUANTITY})(?<=${COMPLETE_NUMBER}))`;
const RUN_START = [
  String.raw`(?:0|\+)\d{1,4}(?:[ \-]\d{1,3})?(?:${LIST_SEPARATOR}(?!${NEXT_VALUE})\d{2,8})+`,
  String.raw`\d{4}(?:${LIST_SEPARATOR}\d{4}){3}`,
  String.raw`\d{1,3}(?:[,٬]\d{3}){2,}`,
  String.raw`(?:\((?=\+?\d{1,5}\)))?\+?\p{Nd}`,
].join('|');
const RUN_REST = String.raw`(?:\p{Nd}|${SEPARATOR}{1,4}(?!${NEXT_VALUE})\p{Nd})*[${KEYCAP}]*`;
const LABELLED_NUMBER = [
  String.raw`(?<=${SECRET_LABEL})\d(?: ?\d){2}`,
  String.raw`(?<=${CONTACT_LABEL})(?!${DATE_OR_TIME})\+?\d(?:(?:${SEPARATOR}{0,4}|${LIST_SEPARATOR}(?=\d\d))(?!${NEXT_VALUE})\d){${MIN_DIGIT_COUNT - 1},}`,
].join('|');
const COUNT_BEFORE_PHONE_NUMBER = String.raw`[1-9]\d?(?= 0\d{8})`;

/** The unnamed alternatives are matched so that their digits never start or join a digit run. */
const CANDIDATE = new RegExp(
  [
    `(?<email>${EMAIL})`,
    String.raw`(?<identifier>${IBAN}|(?=[+\d])(?:${LABELLED_NUMBER})${RUN_REST})`,
    DATE_OR_TIME,
    COUNT_BEFORE_PHONE_NUMBER,
    `(?<digitRun>(?:${RUN_START})${RUN_REST})`,
  ].join('|'),
  'giu',
);

/** No phone number is written like `1,500,000` or `15000-25000`. */
const UNAMBIGUOUS_AMOUNT =
  /^(?:[1-9][.,٬]\d{3}[.,٬]000|[1-9]\d{1,2}[,٬]\d\d0[,٬]000|[1-9][\d.]{0,4}000 ?[-–/] ?[1-9][\d.]{1,4}000)$/;
const SINGLE_AMOUNT = /^[1-9](?:\d{0,2}(?:[.,٬ ]\d{3}){2}(?<=0)|\d{4,6}00|\d{3,5}[.٫]\d{2,3})$/;
const ENDS_WITH_AMOUNT_LABEL = new RegExp(`${AMOUNT_LABEL}$`, 'iu');
const STARTS_WITH_UNIT = new RegExp(`^ ?${UNIT}`, 'iu');

export interface PersonalDataSpan {
  kind: PlaceholderKind;
  start: number;
  end: number;
}

/** Whether `digitRun` is a range or a list of short or round numbers, such as `750-1250` or `38 40 42 44`. */
function isAscendingSeries(digitRun: string): boolean {
  const items = digitRun.split(/[\s,،/–-]+/);
  return (
    items.length > 1 &&
    items.every((item) => /^(?:[1-9]\d{0,2}|[1-9]\d{2,6}0|\d{1,3}\.\d{1,3})$/.test(item)) &&
    items.every((item, index) => index === 0 || Number(item) > Number(items[index - 1]))
  );
}

/** Amounts in Iraqi dinars or Lebanese pounds are as long as phone numbers, so most need a word that says so. */
function isAmount(text: string, start: number, end: number): boolean {
  const digitRun = text.slice(start, end);
  if (UNAMBIGUOUS_AMOUNT.test(digitRun)) return true;
  const hasContext =
    ENDS_WITH_AMOUNT_LABEL.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start)) ||
    STARTS_WITH_UNIT.test(text.slice(end, end + CONTEXT_LENGTH));
  return hasContext && (SINGLE_AMOUNT.test(digitRun) || isAscendingSeries(digitRun));
}

function countDigits(text: string): number {
  return text.match(/\p{Nd}/gu)?.length ?? 0;
}

/** Finds e-mail addresses, IBANs, labelled secrets and long digit runs. An ambiguous run counts as personal data. */
export function findPersonalData(originalText: string): PersonalDataSpan[] {
  const text = normalizeDigits(originalText);
  return [...text.matchAll(CANDIDATE)].flatMap((match): PersonalDataSpan[] => {
    const { email, identifier, digitRun = '' } = match.groups ?? {};
    const start = match.index;
    const end = start + match[0].length;
    if (email) return [{ kind: 'EMAIL', start, end }];
    const isLongNumber = countDigits(digitRun) >= MIN_DIGIT_COUNT && !isAmount(text, start, end);
    return identifier || isLongNumber ? [{ kind: 'NUMBER', start, end }] : [];
  });
}

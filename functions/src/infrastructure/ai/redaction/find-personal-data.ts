import { normalizeDigits } from '@tafaddal/domain';
import { getLexeme, tokenize } from '../grounding/tokenize';
import type { PlaceholderKind } from './placeholder';

/** The length of the shortest local phone number. Order numbers below it stay readable. */
const MIN_DIGIT_COUNT = 7;
const MAX_PRICE_DIGIT_COUNT = 9;
const CURRENCY_CONTEXT_LENGTH = 16;

const INVISIBLE = String.raw`\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF`;
const KEYCAP = String.raw`\uFE0F\u20E3`;
const EMAIL_CHARACTER = String.raw`\p{Script=Latin}\d_${INVISIBLE}\-`;
const EMAIL_DOMAIN = String.raw`[${EMAIL_CHARACTER}]{1,63}(?:\.[${EMAIL_CHARACTER}]{1,63}){0,8}[.,][A-Za-z]{2,24}`;
const EMAIL = String.raw`[${EMAIL_CHARACTER}.+%']{1,64}(?: ?[@＠] ?${EMAIL_DOMAIN}|[@＠][A-Za-z]{2,63})`;
const DAY = String.raw`(?:[0-2]?\d|3[01])`;
const YEAR = String.raw`(?:19|20|14)\d\d`;
const DATE = String.raw`${YEAR}[./\-]${DAY}[./\-]${DAY}|${DAY}[./\-]${DAY}[./\-]${YEAR}|${DAY}/${DAY}(?:/\d\d)?`;
const TIME = String.raw`[0-2]?\d:[0-5]\d|[0-2]?\d\.[0-5]\d ?[\-–] ?[0-2]?\d\.[0-5]\d`;
const SEPARATOR = String.raw`[\p{Zs}\t\p{Pd}ـ_./\(\)\[\]${KEYCAP}${INVISIBLE}]`;
const DATE_OR_TIME = String.raw`(?:${DATE}|${TIME})(?![./]?\d|-\d{3})`;
/** These separators also divide a list of numbers, so they join only the groups of a phone or card number. */
const LIST_SEPARATOR = String.raw`[,،*\n]`;
const LISTED_GROUPS = String.raw`0\d{1,4}(?:${LIST_SEPARATOR}\d{2,8})+|\d{4}(?:${LIST_SEPARATOR} ?\d{4}){3}`;
const DIGIT_RUN = String.raw`(?:${LISTED_GROUPS}|(?:\((?=\+?\d{1,5}\)))?\+?\p{Nd})(?:\p{Nd}|${SEPARATOR}{1,4}(?!(?<=\s)${DATE_OR_TIME})\p{Nd})*[${KEYCAP}]*`;
const IBAN = String.raw`\b[A-Za-z]{2}\d\d ?[A-Za-z\d]{4}(?:[ \-]?(?=[A-Za-z]{0,3}\d)[A-Za-z\d]{4}){3,6}(?:[ \-]?\d{1,3})?\b`;

/** Dates and times are matched too, so that their digits never start or join a digit run. */
const CANDIDATE = `(?<email>${EMAIL})|(?<iban>${IBAN})|${DATE_OR_TIME}|(?<digitRun>${DIGIT_RUN})`;

const GROUPED_ROUND_AMOUNT = /^[1-9]\d{0,2}(?:[. ]\d{3})?[. ]000$/;
const ROUND_RANGE = /^([1-9]50|[1-9][\d.]{0,5}00) ?[-–/] ?([1-9][\d.]{0,5}00)$/;

export interface PersonalDataSpan {
  kind: PlaceholderKind;
  start: number;
  end: number;
}

function isBesideCurrency(text: string, start: number, end: number): boolean {
  const neighbours = [
    tokenize(text.slice(Math.max(0, start - CURRENCY_CONTEXT_LENGTH), start)).at(-1),
    tokenize(text.slice(end, end + CURRENCY_CONTEXT_LENGTH))[0],
  ];
  return neighbours.some((token) => getLexeme(token, 'unit')?.unit.kind === 'currency');
}

/** Amounts in Iraqi dinars or Lebanese pounds are as long as phone numbers, but they are round. */
function isPrice(text: string, start: number, end: number): boolean {
  const digitRun = text.slice(start, end);
  const [, minimum, maximum] = ROUND_RANGE.exec(digitRun)?.map((part) => Number(part.replaceAll('.', ''))) ?? [];
  if (minimum && maximum) return minimum < maximum;
  if (GROUPED_ROUND_AMOUNT.test(digitRun)) return true;
  const hasPriceForm = countDigits(digitRun) <= MAX_PRICE_DIGIT_COUNT && /^[1-9].*(?:00|\.\d{2,3})$/.test(digitRun);
  return hasPriceForm && isBesideCurrency(text, start, end);
}

function countDigits(text: string): number {
  return text.match(/\p{Nd}/gu)?.length ?? 0;
}

/** Finds e-mail addresses, IBANs and long digit runs. An ambiguous run counts as personal data. */
export function findPersonalData(originalText: string): PersonalDataSpan[] {
  const text = normalizeDigits(originalText);
  return [...text.matchAll(new RegExp(CANDIDATE, 'gu'))].flatMap((match): PersonalDataSpan[] => {
    const { email, iban, digitRun = '' } = match.groups ?? {};
    const start = match.index;
    const end = start + match[0].length;
    if (email) return [{ kind: 'EMAIL', start, end }];
    const isLongNumber = countDigits(digitRun) >= MIN_DIGIT_COUNT && !isPrice(text, start, end);
    return iban || isLongNumber ? [{ kind: 'NUMBER', start, end }] : [];
  });
}

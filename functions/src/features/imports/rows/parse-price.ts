import { getCurrencyDecimals, normalizeText, parseNumberInput } from '@tafaddal/domain';
import type { Cell } from '../files/table';
import { RowError } from './row-error';

/** The names and symbols of each currency besides its code, normalized and without points or spaces. */
const CURRENCY_LABELS: Record<string, RegExp> = {
  AED: /^(دا|(درهما?|دراهم)(اماراتي)?|dhs?|dirhams?)$/,
  BHD: /^(دب?|(دينارا?|دنانير)(بحريني)?|bd|dinars?)$/,
  DZD: /^(دج?|(دينارا?|دنانير)(جزايري)?|da|dinars?)$/,
  EGP: /^(جم?|جنيه(ا|ات)?(مصري)?|le|e?£|pounds?)$/,
  EUR: /^(€|يورو|euros?)$/,
  GBP: /^(£|جنيه(ا|ات)?(استرليني)?|pounds?)$/,
  ILS: /^(₪|ش|شي[كق]لا?|شوا[كق]ل|nis|shekels?)$/,
  IQD: /^(دع?|(دينارا?|دنانير)(عراقي)?|dinars?)$/,
  JOD: /^(دا?|(دينارا?|دنانير)(اردني)?|jds?|dinars?)$/,
  KWD: /^(دك?|(دينارا?|دنانير)(كويتي)?|kd|dinars?)$/,
  LBP: /^(لل|لير(ه|ات)(لبنانيه)?|ll)$/,
  LYD: /^(دل?|(دينارا?|دنانير)(ليبي)?|ld|dinars?)$/,
  MAD: /^(دم|(درهما?|دراهم)(مغربي)?|dhs?|dirhams?)$/,
  MRU: /^(ام|اوقيه|um)$/,
  OMR: /^(رع?|ريال(ا|ات)?(عماني)?|ro|riy?als?)$/,
  QAR: /^(رق?|ريال(ا|ات)?(قطري)?|qr|riy?als?)$/,
  SAR: /^(رس?|ريال(ا|ات)?(سعودي)?|sr|\u20C1|riy?als?)$/,
  SDG: /^(جس?|جنيه(ا|ات)?(سوداني)?|pounds?)$/,
  SYP: /^(لس|لير(ه|ات)(سوريه)?|sp)$/,
  TND: /^(دت?|(دينارا?|دنانير)(تونسي)?|dt|dinars?)$/,
  TRY: /^(₺|لير(ه|ات)(تركيه)?|tl)$/,
  USD: /^((us)?\$|دولار(ا|ات)?(امريكي)?|dollars?)$/,
  YER: /^(ري?|ريال(ا|ات)?(يمني)?|yr|riy?als?)$/,
};

const FREE = /^(مجان(ا|ي|يه)|free)$/;
const CURRENCY_AFFIX =
  /^[\p{L}\p{Sc}\u20C1]+(?:[. ]+[\p{L}\p{Sc}]+)*(?:(?<=\p{L})\.)?|[\p{L}\p{Sc}\u20C1][\p{L}\p{Sc}. ]*$/u;
const POINT_GROUPED_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const MAX_PRICE_TEXT_LENGTH = 60;

function assertCurrencyLabel(label: string, currency: string): void {
  const isLabelOf = (code: string): boolean =>
    label === code.toLowerCase() || Boolean(CURRENCY_LABELS[code]?.test(label));
  if (isLabelOf(currency)) return;
  throw new RowError(Object.keys(CURRENCY_LABELS).some(isLabelOf) ? 'price_currency_mismatch' : 'price_invalid');
}

/** Reads an amount of `currency`, which may be named before or after it. */
export function parsePrice(cell: Cell, currency: string): number {
  if (cell === null) throw new RowError('price_missing');
  // A formula's result has more digits than the sheet shows.
  if (typeof cell === 'number') return Number(cell.toFixed(3));
  if (cell instanceof Date) throw new RowError('cell_is_date');

  const text = normalizeText(String(cell));
  if (text.length > MAX_PRICE_TEXT_LENGTH) throw new RowError('price_invalid');
  if (FREE.test(text)) return 0;
  const [affix = ''] = CURRENCY_AFFIX.exec(text) ?? [];
  if (affix) assertCurrencyLabel(affix.replace(/[. ]/g, ''), currency);

  const amountText = text.replace(affix, '').trim();
  const amount = parseNumberInput(amountText);
  const mayBeThousands = getCurrencyDecimals(currency) < 3 && POINT_GROUPED_THOUSANDS.test(amountText);
  if (amount.status === 'ambiguous' || mayBeThousands) throw new RowError('price_ambiguous');
  if (amount.status !== 'valid') throw new RowError('price_invalid');
  return amount.value;
}

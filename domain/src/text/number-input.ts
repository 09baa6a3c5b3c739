import { normalizeDigits, normalizeLine } from './normalize';

export type NumberInputResult =
  | { status: 'valid'; value: number }
  /** `1,250` is 1250 where the comma groups digits, and 1.25 where it is the decimal separator. */
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | { status: 'empty' | 'invalid' };

const POINT_DECIMAL = /^[+-]?(?:\d*|[1-9]\d{0,2}(?:[,٬' ]\d{3})+)(?:[.٫]\d*)?$/;
const COMMA_DECIMAL = /^[+-]?(?:\d*|[1-9]\d{0,2}(?:[.٬' ]\d{3})+)(?:[,٫]\d*)?$/;

function parseNotation(text: string, notation: RegExp, decimalSeparator: RegExp): number | null {
  if (!notation.test(text)) return null;
  const [integerPart = '', fractionPart = ''] = text.split(decimalSeparator);
  const value = Number(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart}`);
  // Adding 0 converts -0 to 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/** Reads a typed number in any digit script. A single point is always the decimal separator. */
export function parseNumberInput(input: string): NumberInputResult {
  const text = normalizeDigits(normalizeLine(input)).replace(/،/g, ',').replace(/−/g, '-');
  if (text === '') return { status: 'empty' };

  const pointValue = parseNotation(text, POINT_DECIMAL, /[.٫]/);
  const commaValue = parseNotation(text, COMMA_DECIMAL, /[,٫]/);
  if (pointValue !== null && commaValue !== null && text.includes(',')) {
    return { status: 'ambiguous', groupedValue: pointValue, decimalValue: commaValue };
  }
  const value = pointValue ?? commaValue;
  return value === null ? { status: 'invalid' } : { status: 'valid', value };
}

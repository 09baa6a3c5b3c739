import { getLexeme, type Token } from './tokenize';

export interface ParsedNumber {
  value: number;
  /** The index of the first token after the number. */
  end: number;
}

/** Arabic names hundreds, then units, then tens: مئة وخمسة وعشرون. English names tens before units. */
function canAppend(group: number, value: number, token: Token): boolean {
  if (token.hasArticle || token.preposition || !(token.hasConjunction || /^[a-z]/.test(token.stem))) return false;
  const remainder = group % 100;
  if (value >= 100) return group === 0 && value < 1000;
  if (remainder === 0) return true;
  if (token.hasConjunction) return remainder < 10 && value >= 20;
  return remainder >= 20 && remainder % 10 === 0 && value < 10;
}

/** Returns the value of "and a half" or "and a quarter" at `index`, unless it starts its own amount: "ونصف كيلو". */
export function getAddedFraction(tokens: Token[], index: number): number | undefined {
  const isAdded = tokens[index]?.hasConjunction && getLexeme(tokens[index + 1], 'unit')?.unit.kind !== 'measure';
  return isAdded ? getLexeme(tokens[index], 'fraction')?.value : undefined;
}

/** Parses a number in digits, words or both: "25", "خمسة وعشرون", "3 آلاف وخمسمئة", "ألف ونص". */
export function parseNumber(tokens: Token[], start: number): ParsedNumber | undefined {
  let total = 0;
  let group = 0;
  let scale = 1;
  let end = start;
  for (let token = tokens[end]; token?.entry; token = tokens[++end]) {
    const { entry } = token;
    const isFirst = end === start;
    if (isFirst && entry.type === 'numeral') {
      group = entry.values[0] ?? 0;
    } else if (isFirst && entry.type === 'cardinal' && entry.value >= 1000) {
      total = entry.value;
      scale = entry.value / 2;
    } else if (isFirst && (entry.type === 'cardinal' || entry.type === 'fraction')) {
      group = entry.value;
    } else if (entry.type === 'scale' && (isFirst || (group > 0 && !token.hasConjunction && !token.preposition))) {
      scale = entry.value;
      total += (isFirst ? 1 : group) * scale;
      group = 0;
    } else if (
      entry.type === 'cardinal' &&
      !getLexeme(tokens[end - 1], 'numeral') &&
      canAppend(group, entry.value, token)
    ) {
      group += entry.value;
    } else if (
      entry.type === 'numeral' &&
      total > 0 &&
      group === 0 &&
      canAppend(0, entry.values[0] ?? 0, token) &&
      !getLexeme(tokens[end + 1], 'scale')
    ) {
      group = entry.values[0] ?? 0;
    } else {
      break;
    }
  }
  if (end === start) return undefined;
  const fraction = getAddedFraction(tokens, end);
  if (fraction === undefined) return { value: total + group, end };
  return { value: total + group + fraction * (group === 0 ? scale : 1), end: end + 1 };
}

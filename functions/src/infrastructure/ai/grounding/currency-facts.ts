import type { Fact } from './fact';
import { getLexeme, type Token } from './tokenize';

/** Extracts each named currency. "ريال" supports "ريال سعودي", but "ريال قطري" does not. */
export function extractCurrencyFacts(tokens: Token[]): Fact[] {
  const namesCountry = tokens.some((token) => getLexeme(token, 'unit')?.unit.currencyCode);
  return tokens.flatMap((token, index) => {
    const lexeme = getLexeme(token, 'unit');
    if (lexeme?.unit.kind !== 'currency') return [];
    // Away from a number an abbreviation is another word: دم is blood and QR is a code.
    const isBesideNumeral = getLexeme(tokens[index - 1], 'numeral') ?? getLexeme(tokens[index + 1], 'numeral');
    const { baseUnit, currencyCode } = lexeme.unit;
    const key = `currency:${baseUnit}`;
    const acceptedKeys = currencyCode ? [`${key}:${currencyCode}`, `${key}:unspecified`] : [key];
    return {
      providedKeys: namesCountry && !currencyCode ? [key] : [key, `${key}:${currencyCode ?? 'unspecified'}`],
      acceptedKeys: lexeme.isAbbreviation && !isBesideNumeral ? null : acceptedKeys,
    };
  });
}

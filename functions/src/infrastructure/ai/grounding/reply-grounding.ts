import { normalizeDigits, removeInvisibleCharacters } from '@tafaddal/domain';
import { PLACEHOLDER } from '../redaction/placeholder';
import { extractContacts } from './contacts';
import { extractCurrencyFacts } from './currency-facts';
import type { Fact } from './fact';
import { isArabicText } from './language';
import { extractNumberFacts } from './number-facts';
import { extractOfferFacts } from './offer-facts';
import { tokenize } from './tokenize';
import { extractWeekdayFacts } from './weekday-facts';

const LIST_MARKER = /(?<=^[ *]{0,8})\(?(\d\d?) ?[.)–-](?!\d)|(?<= )\(?(\d\d?)[.)-](?= [^\d\s])|(\d)\uFE0F?\u20E3/gm;

/** Removes list numbering. Only markers that count up from 1 qualify, so that a price before a full stop stays. */
function removeListMarkers(text: string): string {
  let previousNumber = 0;
  return text.replace(LIST_MARKER, (marker) => {
    const number = Number(marker.replace(/\D/g, ''));
    if (number !== 1 && number !== previousNumber + 1) return marker;
    previousNumber = number;
    return ' ; ';
  });
}

function analyzeText(text: string): { facts: Fact[]; prose: string } {
  const plainText = normalizeDigits(removeInvisibleCharacters(text)).replace(/[^\S\n]+/g, ' ');
  const { facts, remainingText } = extractContacts(removeListMarkers(plainText));
  const tokens = tokenize(remainingText);
  return {
    facts: facts.concat(
      extractNumberFacts(tokens),
      extractCurrencyFacts(tokens),
      extractWeekdayFacts(tokens),
      extractOfferFacts(remainingText),
    ),
    prose: remainingText,
  };
}

/**
 * Whether `reply` is Arabic and `sourceTexts` support each of its numbers, prices, times, percentages, phone numbers,
 * addresses, currencies, weekdays and offers, in any notation. It does not check which item a supported value belongs
 * to. A reply that still contains a placeholder from `redactPersonalData` is rejected.
 */
export function isReplyGrounded(reply: string, sourceTexts: readonly string[]): boolean {
  const { facts, prose } = analyzeText(reply);
  if (!isArabicText(prose) || reply.match(PLACEHOLDER)) return false;
  const sourceKeys = new Set(
    sourceTexts.flatMap((text) => analyzeText(text).facts.flatMap((fact) => fact.providedKeys)),
  );
  return facts.every(({ acceptedKeys }) => acceptedKeys?.some((key) => sourceKeys.has(key)) ?? true);
}

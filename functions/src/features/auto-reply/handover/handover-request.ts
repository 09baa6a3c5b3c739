import { normalizeText } from '@tafaddal/domain';
import {
  BOT_REFUSAL,
  EMPLOYEE,
  FILLER,
  PREPOSITION,
  QUALIFIER,
  RESPOND,
  SOMEONE,
  TALK,
  TRANSFER,
  WANT,
} from './vocabulary';

const FILLERS = new RegExp(`(?<=^| )${FILLER} `, 'g');
const NAMED_PERSON = `(?:${QUALIFIER} |ال)?${EMPLOYEE} (?:${QUALIFIER} )?`;
const ANY_PERSON = `(?:${NAMED_PERSON}|${SOMEONE} (?:${QUALIFIER} )?)`;
const REQUEST_FORMS = [
  `(?:${TRANSFER} )?${NAMED_PERSON}`,
  `${TALK} (?:${PREPOSITION} )?${ANY_PERSON}`,
  `${TRANSFER} (?:${PREPOSITION} |[بعل]|لل(?!ا?حد))${ANY_PERSON}`,
  `(?:خل(?:ي|وا?)? |في )?${ANY_PERSON}${RESPOND} `,
].join('|');
const REQUEST = new RegExp(`^(?:و?(?:(?:${WANT} )?(?:${REQUEST_FORMS})(?:${RESPOND} )?|${BOT_REFUSAL} )){1,2}$`);

/** Each word of the result is followed by one space. */
function normalizeWords(text: string): string {
  const words =
    normalizeText(text)
      .replace(/['’]/g, '')
      .replace(/(\p{L})\1{2,}/gu, '$1')
      .match(/[\p{L}\d]+/gu) ?? [];
  return `${words.join(' ')} `.replace(FILLERS, '');
}

/**
 * Whether `text` is nothing but a request for a person. The model decides every other message, which may also ask a
 * question or be urgent, and any message that equals one of `faqQuestions`.
 */
export function isHandoverRequest(text: string, faqQuestions: string[] = []): boolean {
  const words = normalizeWords(text);
  return REQUEST.test(words) && !faqQuestions.some((question) => normalizeWords(question) === words);
}

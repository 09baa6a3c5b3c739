import { createExactFact, type Fact } from './fact';

const EMAIL_OR_HANDLE = /(?<![\w.+-])[\w.+-]{0,64}@\w[\w.-]*/g;
const WEB_ADDRESS =
  /https?:\/\/[^\s،؛؟<>()[\]«»"*]+|(?<![\w.-])(?:[a-z\d-]{1,63}\.){1,8}(?![ap]m\b)[a-z]{2,24}\b(?:[/?#][^\s،؛؟<>()[\]«»"*]*)?/gi;
// Separators are accepted only until the number is long enough, so that a following number is not absorbed.
const PHONE_NUMBER =
  /(?<!\d[.,:]?)(?:(?:\+ ?|00)\d(?:[ ().-]{0,2}\d){8,10}|0(?:[ ().-]{0,2}\d){7,8}|[1-9](?:\)?[ -]?\d){7,8})\d*(?!:?\d)/g;
/** Dates, ranges of round prices, lists of sizes and amounts with spaces between the thousands. */
const NOT_PHONE_NUMBER =
  /^(?:\d{4}-\d\d?-\d\d?\b.*|\d\d?[.-]\d\d?[.-]\d{4}\b.*|[1-9]\d*0-\d+0|\d\d(?: \d\d)+(?<!^0.*)|\d{1,3}(?: \d{3})* 000|\d\d\.\d\d ?- ?\d\d\.\d\d)$/;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];

function trimPunctuation(text: string): string {
  return text.replace(/[.,;:!?'/_-]{1,8}$/, '');
}

/** The scheme, `www.` and the host's letter case do not change an address; the path's letter case does. */
function createUrlFact(url: string): Fact {
  const address = trimPunctuation(url).replace(/^(https?:\/\/)?(www\.)?/i, '');
  return createExactFact(`url:${address.replace(/^[^/]+/, (host) => host.toLowerCase())}`);
}

/** A local number matches an international one under any country code; two international numbers must be equal. */
function createPhoneFact(phoneNumber: string): Fact {
  const digits = phoneNumber.replace(/\D/g, '').replace(/^0+/, '');
  if (/^(\+|00)/.test(phoneNumber) || digits.length > 10) {
    const nationalNumbers = COUNTRY_CODE_LENGTHS.map((length) => digits.slice(length));
    return {
      providedKeys: [`phone:${digits}`, ...nationalNumbers.map((number) => `national-part:${number}`)],
      acceptedKeys: [`phone:${digits}`, ...nationalNumbers.map((number) => `phone:${number}`)],
    };
  }
  return { providedKeys: [`phone:${digits}`], acceptedKeys: [`phone:${digits}`, `national-part:${digits}`] };
}

/** Extracts URLs, e-mail addresses, social handles and phone numbers, so that their digits are not read as amounts. */
export function extractContacts(text: string): { facts: Fact[]; remainingText: string } {
  const facts: Fact[] = [];
  const recordFact = (fact: Fact): string => {
    facts.push(fact);
    return ' ; ';
  };
  const remainingText = text
    .replace(EMAIL_OR_HANDLE, (address, offset: number) =>
      text[offset - 1] === '/'
        ? address
        : recordFact(createExactFact(`address:${trimPunctuation(address).toLowerCase()}`)),
    )
    .replace(WEB_ADDRESS, (url) => recordFact(createUrlFact(url)))
    .replaceAll('(0)', '')
    .replace(PHONE_NUMBER, (match) => (NOT_PHONE_NUMBER.test(match) ? match : recordFact(createPhoneFact(match))));
  return { facts, remainingText };
}

import { findRegion, normalizeDigits, OperationError, removeInvisibleCharacters } from '@tafaddal/domain';
import {
  getExampleNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';

/** Operators open new mobile ranges before the library's metadata lists them. */
function hasMobileFormat({ country, nationalNumber }: PhoneNumber): boolean {
  const example = country && getExampleNumber(country, mobileExamples)?.nationalNumber;
  return nationalNumber.length === example?.length && nationalNumber[0] === example[0];
}

/** The E.164 form of `text`, or null. A local number belongs to the country of the project's `timezone`. */
export function normalizePhone(text: string, timezone: string): string | null {
  const typedNumber = normalizeDigits(removeInvisibleCharacters(text)).trim().replace(/^00/, '+');
  const defaultCountry = findRegion(timezone)?.country as CountryCode | undefined;
  const [asTyped, asInternational] = [typedNumber, `+${typedNumber}`].map((candidate) =>
    parsePhoneNumberFromString(candidate, { defaultCountry, extract: false }),
  );
  if (!asTyped?.isValid() && asInternational?.isValid()) return asInternational.number;
  return asTyped && (asTyped.isValid() || hasMobileFormat(asTyped)) ? asTyped.number : null;
}

/** Returns null for an empty `text`, and throws `phone_invalid` for one that is not a phone number. */
export function parseOptionalPhone(text: string | null | undefined, timezone: string): string | null {
  if (!text) return null;
  const phone = normalizePhone(text, timezone);
  if (!phone) throw new OperationError('phone_invalid', `phone=${text} is not a phone number in timezone=${timezone}`);
  return phone;
}

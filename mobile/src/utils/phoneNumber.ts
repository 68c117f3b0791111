import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

const DEFAULT_COUNTRY = 'IT';
const ITALIAN_CALLING_CODE = '39';
// Telemarketing ranges (0843, 0844) are outside libphonenumber's numbering plan, yet must be
// blockable. From this length on, a number of possible length is accepted, as on the server.
const MIN_UNLISTED_NUMBER_LENGTH = 9;
// Spaces, punctuation, dashes and the invisible direction marks that address books add.
const SEPARATOR_PATTERN = /[\s()./\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069-]/g;

const e164Schema = z.e164();

/** Returns typed or pasted `text` in E.164, or null when it is not a phone number. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(SEPARATOR_PATTERN, ''), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  if (phoneNumber === undefined || phoneNumber.ext !== undefined) {
    return null;
  }
  const isPlausible =
    phoneNumber.isPossible() && phoneNumber.nationalNumber.length >= MIN_UNLISTED_NUMBER_LENGTH;
  if (!isPlausible && !phoneNumber.isValid()) {
    return null;
  }
  return e164Schema.safeParse(phoneNumber.number).data ?? null;
}

/** Omits the country code of an Italian number. A caller id such as `190` is left as it is. */
export function formatPhoneNumber(number: string): string {
  const phoneNumber = parsePhoneNumberFromString(number);
  return phoneNumber?.countryCallingCode === ITALIAN_CALLING_CODE
    ? phoneNumber.formatNational()
    : formatInternationalNumber(number);
}

export function formatInternationalNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}

/** A caller id can be any text. A short code such as `190` is dialable. */
export function isDialableNumber(number: string): boolean {
  return /^\+?\d+$/.test(number);
}

import type { DeviceContact } from '../services/types';
import { getSearchWords } from './searchText';

const NON_LETTER_INITIAL = '#';
const LETTER_PATTERN = /\p{L}/u;
// A stored number may have `+` for `00`, and may lack Italy's country code.
const DIALLING_PREFIX_PATTERN = /^[^\d+]*(\+|00)(39)?/;

/** A contact with its search keys, which are too slow to compute on every keystroke. */
export interface SearchableContact extends DeviceContact {
  initial: string;
  /** The words of `name` in lower case and without accents, each preceded by a space. */
  nameKey: string;
  /** The digits of each number, separated by spaces. */
  numberKey: string;
}

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function addSearchKeys(contact: DeviceContact): SearchableContact {
  const normalizedName = getSearchWords(contact.name).join(' ');
  return {
    ...contact,
    initial: normalizedName.match(/^\p{L}/u)?.[0].toUpperCase() ?? NON_LETTER_INITIAL,
    nameKey: ` ${normalizedName}`,
    numberKey: contact.phoneNumbers.map(({ number }) => getDigits(number)).join(' '),
  };
}

// `localeCompare` is a native call in Hermes, and sorting 5,000 names makes about 50,000 of them.
function compareNames(first: SearchableContact, second: SearchableContact): number {
  return Number(first.nameKey > second.nameKey) - Number(first.nameKey < second.nameKey);
}

/** Returns the contacts that have a number, in alphabetical order. */
export function buildSearchableContacts(contacts: DeviceContact[]): SearchableContact[] {
  return contacts
    .filter(({ phoneNumbers }) => phoneNumbers.length > 0)
    .map(addSearchKeys)
    .sort(compareNames);
}

/** Matches the start of the name's words and, if `query` has no letter, any part of a number. */
export function searchContacts(contacts: SearchableContact[], query: string): SearchableContact[] {
  const wordStarts = getSearchWords(query).map((word) => ` ${word}`);
  const isNumberQuery = !LETTER_PATTERN.test(query);
  const digits = getDigits(query.replace(DIALLING_PREFIX_PATTERN, ''));

  return contacts.filter(
    ({ nameKey, numberKey }) =>
      wordStarts.every((wordStart) => nameKey.includes(wordStart)) ||
      (isNumberQuery && numberKey.includes(digits)),
  );
}

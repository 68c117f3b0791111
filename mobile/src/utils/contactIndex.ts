import type { DeviceContact } from '../services/types';
import { parsePhoneNumber } from './phoneNumber';

const SUFFIX_LENGTH = 6;

/**
 * Address book entries grouped by their last digits, which every written form of a number shares.
 * Parsing thousands of numbers would block the JavaScript thread, so a lookup parses only its group.
 */
export type ContactIndex = ReadonlyMap<string, { name: string; number: string }[]>;

function getSuffix(number: string): string {
  return number.replace(/\D/g, '').slice(-SUFFIX_LENGTH);
}

export function buildContactIndex(contacts: DeviceContact[]): ContactIndex {
  const index = new Map<string, { name: string; number: string }[]>();
  for (const { name, phoneNumbers } of contacts) {
    for (const { number } of phoneNumbers) {
      const suffix = getSuffix(number);
      const entries = index.get(suffix) ?? [];
      entries.push({ name, number });
      index.set(suffix, entries);
    }
  }
  return index;
}

/** `callerNumber` is in E.164, or is a short caller id such as `190`. */
export function findContactName(index: ContactIndex, callerNumber: string): string | undefined {
  return index
    .get(getSuffix(callerNumber))
    ?.find(({ number }) => number === callerNumber || parsePhoneNumber(number) === callerNumber)
    ?.name;
}

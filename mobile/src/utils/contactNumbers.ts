import type { DeviceContact } from '../services/types';
import { formatPhoneNumber, parsePhoneNumber } from './phoneNumber';

export interface ContactNumber {
  /** Null when the address book's text is not a full phone number, such as `190`. */
  numberE164: string | null;
  displayNumber: string;
  label: string;
}

/** Normalizes a contact's numbers. One that is stored in several forms is returned once. */
export function getContactNumbers(contact: DeviceContact): ContactNumber[] {
  const numbers = new Map<string, ContactNumber>();
  for (const { label, number } of contact.phoneNumbers) {
    const numberE164 = parsePhoneNumber(number);
    const displayNumber = numberE164 ? formatPhoneNumber(numberE164) : number;
    if (!numbers.has(displayNumber)) {
      numbers.set(displayNumber, { numberE164, displayNumber, label });
    }
  }
  return [...numbers.values()];
}

import Contacts, { type Contact } from 'react-native-contacts';

import { parsePhoneNumber } from '../../utils/phoneNumber';
import type { AddressBook, DeviceContact } from '../types';

function getContactName({ displayName, givenName, middleName, familyName, company }: Contact) {
  // Only Android supplies `displayName`.
  const fullName = [givenName, middleName, familyName].filter(Boolean).join(' ');
  return (displayName || fullName || company || '').trim();
}

function convertContact(contact: Contact): DeviceContact {
  const phoneNumbers = contact.phoneNumbers.map(({ label, number }) => ({ label, number }));
  return { id: contact.recordID, name: getContactName(contact), phoneNumbers };
}

function convertUsableContacts(contacts: Contact[]): DeviceContact[] {
  return contacts
    .map(convertContact)
    .filter(({ name, phoneNumbers }) => name !== '' && phoneNumbers.length > 0);
}

/** Looks up one number without loading the whole address book. */
export async function findContactName(numberE164: string): Promise<string | undefined> {
  // The library matches substrings, so it also returns longer numbers.
  const candidates = convertUsableContacts(await Contacts.getContactsByPhoneNumber(numberE164));
  return candidates.find(({ phoneNumbers }) =>
    phoneNumbers.some(({ number }) => parsePhoneNumber(number) === numberE164),
  )?.name;
}

export const addressBook: AddressBook = {
  getContacts: async () => convertUsableContacts(await Contacts.getAllWithoutPhotos()),
};

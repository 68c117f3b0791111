import type { AddressBook, DeviceContact, Permissions } from '../../src/services/types';

/** Numbers by label, in the mixed forms that real address books hold. */
const SAMPLE_NUMBERS: Record<string, Record<string, string>> = {
  'Andrea Esposito': { cellulare: '349 555 0134' },
  'Assistenza clienti': { altro: '190' },
  'Chiara Romano': { cellulare: '+39 320 555 0156', lavoro: '06 5550 0188' },
  'Elena Greco': {},
  'Emily Clarke': { lavoro: '+44 20 7946 0123' },
  'Luca Ferrari': { cellulare: '340-555-0167' },
  Mamma: { cellulare: '347 555 0111', casa: '055 555 0119' },
  'Marco Bianchi': { cellulare: '+39 333 555 0123' },
  'Maria Vittoria Della Rovere Castiglionesi': { cellulare: '366 555 0172' },
  'Niccolò Ricci': { cellulare: '3385550190' },
  Papà: { cellulare: '3355550112' },
  'Sara Conti': { cellulare: '0039 328 555 0145' },
};

export interface FakeAddressBook extends AddressBook {
  contacts: DeviceContact[];
}

export function createFakeAddressBook(permissions: Permissions): FakeAddressBook {
  const addressBook: FakeAddressBook = {
    contacts: Object.entries(SAMPLE_NUMBERS).map(([name, numbers], index) => ({
      id: `contact-${index}`,
      name,
      phoneNumbers: Object.entries(numbers).map(([label, number]) => ({ label, number })),
    })),
    async getContacts() {
      const status = await permissions.getStatus('contacts');
      if (status !== 'granted') {
        throw new Error(`AddressBook.getContacts requires the permission, but status=${status}`);
      }
      return addressBook.contacts;
    },
  };
  return addressBook;
}

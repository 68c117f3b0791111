import Contacts from '../../__mocks__/react-native-contacts';
import { addressBook } from '../../services/native/addressBook';

const phoneNumbers = [
  { label: 'cellulare', number: '333 555 0123' },
  { label: 'lavoro', number: '02 5550 0911' },
];

test.each([
  [{ displayName: 'Dott. Marco Bianchi', givenName: 'Marco' }, 'Dott. Marco Bianchi'],
  [{ givenName: 'Marco', middleName: '', familyName: 'Bianchi' }, 'Marco Bianchi'],
  [{ givenName: null, familyName: '', company: 'Farmacia Centrale' }, 'Farmacia Centrale'],
])('the contact %j is named %s', async (nameFields, name) => {
  Contacts.getAllWithoutPhotos.mockResolvedValue([{ recordID: '7', phoneNumbers, ...nameFields }]);

  expect(await addressBook.getContacts()).toEqual([{ id: '7', name, phoneNumbers }]);
});

test.each([
  ['a number', { displayName: 'Marco', phoneNumbers: [] }],
  ['a name', { displayName: null, givenName: ' ', company: null, phoneNumbers }],
])('a contact without %s is omitted', async (_, contact) => {
  Contacts.getAllWithoutPhotos.mockResolvedValue([contact]);

  expect(await addressBook.getContacts()).toEqual([]);
});

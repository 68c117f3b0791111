import { buildSearchableContacts, searchContacts } from '../../utils/contactSearch';
import { buildContact } from '../support/contacts';

const CONTACTS = buildSearchableContacts([
  buildContact('Niccolò Ricci', '338 555 0190'),
  buildContact('zio Gino', '+39 333 555 0123'),
  buildContact('Élodie D’Amico', '+33 6 12 34 56 78'),
  buildContact('Senza numero'),
]);

function findNames(query: string): string[] {
  return searchContacts(CONTACTS, query).map(({ name }) => name);
}

test('an empty query lists the contacts with a number, ignoring case and accents in the order', () => {
  expect(findNames(' ')).toEqual(['Élodie D’Amico', 'Niccolò Ricci', 'zio Gino']);
});

test.each([
  ['NICCOLO', ['Niccolò Ricci']],
  ['ric nic', ['Niccolò Ricci']],
  ["d'amico", ['Élodie D’Amico']],
  ['555 019', ['Niccolò Ricci']],
  ['+39 338', ['Niccolò Ricci']],
  ['0039 333-555', ['zio Gino']],
  ['0033 6 12', ['Élodie D’Amico']],
  ['ino', []],
  ['gino 338', []],
])('"%s" finds %j', (query, expectedNames) => {
  expect(findNames(query)).toEqual(expectedNames);
});

test.each([
  ['Élodie', 'E'],
  ['❤️ amore', 'A'],
  ['112 Emergenze', '#'],
  ['❤️', '#'],
])('the initial of "%s" is %s', (name, expectedInitial) => {
  const [contact] = buildSearchableContacts([buildContact(name, '333 555 0123')]);

  expect(contact?.initial).toBe(expectedInitial);
});

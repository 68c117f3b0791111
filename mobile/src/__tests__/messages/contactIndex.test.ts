import { buildContactIndex, findContactName } from '../../utils/contactIndex';

function buildContact(name: string, number: string) {
  return { id: name, name, phoneNumbers: [{ label: 'cellulare', number }] };
}

test.each([
  ['333 555 0123', '+393335550123'],
  ['0039 333-555-0123', '+393335550123'],
  ['\u202a+39 (333)\u00a05550123\u202c', '+393335550123'],
  ['02 5550 0911', '+390255500911'],
  ['+44 20 7946 0123', '+442079460123'],
  ['190', '190'],
])('a contact saved as "%s" names the caller %s', (savedNumber, callerNumber) => {
  const index = buildContactIndex([buildContact('Anna', savedNumber)]);

  expect(findContactName(index, callerNumber)).toBe('Anna');
});

test('a contact does not name another number with the same last digits', () => {
  const index = buildContactIndex([buildContact('Anna', '333 555 0123')]);

  expect(findContactName(index, '+393475550123')).toBeUndefined();
});

test('a lookup among 5,000 contacts has one candidate to parse', () => {
  const contacts = Array.from({ length: 5000 }, (_, index) =>
    buildContact(`Contatto ${index}`, `333 ${5_550_000 + index}`),
  );

  const index = buildContactIndex(contacts);

  expect(findContactName(index, '+393335554999')).toBe('Contatto 4999');
  expect(index.size).toBe(contacts.length);
});

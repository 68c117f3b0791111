import {
  formatInternationalNumber,
  formatPhoneNumber,
  parsePhoneNumber,
} from '../../utils/phoneNumber';

test.each([
  ['333 555 0123', '+393335550123'],
  ['0039 333-555-0123', '+393335550123'],
  ['+39 (333) 5550123', '+393335550123'],
  ['333/555.01.23\n', '+393335550123'],
  ['+39\u00a0333\u202f555\u20110123', '+393335550123'],
  ['\u202a+39 333 555 0123\u202c', '+393335550123'],
  ['02 5550 0911', '+390255500911'],
  ['00390255500911', '+390255500911'],
  ['3935550123', '+393935550123'],
  ['393935550123', '+393935550123'],
  ['0844555012', '+390844555012'],
  ['+44 (0)20 7946 0123', '+442079460123'],
])('parsePhoneNumber normalizes %j', (text, expected) => {
  expect(parsePhoneNumber(text)).toBe(expected);
});

test.each([
  '',
  '+',
  '190',
  '333 555',
  'chiama 3335550123',
  '3335550123x12',
  '+999123456789',
  '3'.repeat(300),
])('parsePhoneNumber refuses %j', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});

test.each([
  ['+393335550123', '333 555 0123'],
  ['+390255500911', '02 5550 0911'],
  ['+442079460123', '+44 20 7946 0123'],
  ['190', '190'],
])('formatPhoneNumber displays %s as %s', (number, expected) => {
  expect(formatPhoneNumber(number)).toBe(expected);
});

test('formatInternationalNumber keeps the Italian country code', () => {
  expect(formatInternationalNumber('+390255500142')).toBe('+39 02 5550 0142');
});

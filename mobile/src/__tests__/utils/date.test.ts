import {
  formatDateTime,
  formatDayTitle,
  formatDuration,
  formatRelativeDate,
} from '../../utils/date';

// Dates without an offset are local, so these tests hold in every time zone.
const NOW = '2027-01-08T09:41:00';

test.each([
  ['2027-01-08T09:43:00', 'adesso'],
  ['2027-01-08T09:40:30', 'adesso'],
  ['2027-01-08T09:36:00', '5 min fa'],
  ['2027-01-08T08:40:00', '1 ora fa'],
  ['2027-01-08T00:10:00', '9 ore fa'],
  ['2027-01-07T23:59:00', 'ieri'],
  ['2027-01-02T08:00:00', 'sabato'],
  ['2027-01-01T23:00:00', '1 gen'],
  ['2026-12-24T12:00:00', '24 dic 2026'],
])('formatRelativeDate displays %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T00:00:00', 'Oggi'],
  ['2027-01-07T23:59:00', 'Ieri'],
  ['2027-01-03T12:00:00', 'Domenica 3 gennaio'],
  ['2026-12-24T12:00:00', 'Giovedì 24 dicembre 2026'],
])('formatDayTitle displays %s as "%s"', (date, expected) => {
  expect(formatDayTitle(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T09:36:00', 'oggi alle 09:36'],
  ['2027-01-07T21:15:00', 'ieri alle 21:15'],
  ['2027-01-03T12:03:00', '3 gennaio alle 12:03'],
])('formatDateTime displays %s as "%s"', (date, expected) => {
  expect(formatDateTime(date, NOW)).toBe(expected);
});

test.each([
  [-0.2, '0:00'],
  [9.9, '0:09'],
  [61, '1:01'],
  [120, '2:00'],
])('formatDuration displays %d s as %s', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

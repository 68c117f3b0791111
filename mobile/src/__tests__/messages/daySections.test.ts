import { buildDayEntries } from '../../utils/daySections';

test('each local day gets a title and marks its first and last row', () => {
  const entries = buildDayEntries([
    { id: 'morning', started_at: '2027-01-08T09:00:00' },
    { id: 'midnight', started_at: '2027-01-08T00:00:00' },
    { id: 'evening', started_at: '2027-01-07T23:59:00' },
  ]);

  expect(entries).toMatchObject([
    { type: 'title' },
    { key: 'morning', isFirstOfDay: true, isLastOfDay: false },
    { key: 'midnight', isFirstOfDay: false, isLastOfDay: true },
    { type: 'title' },
    { key: 'evening', isFirstOfDay: true, isLastOfDay: true },
  ]);
});

import { searchMessagesOffline } from '../../utils/offlineSearch';
import { buildMessage } from '../support/messages';

const message = buildMessage({ transcript: 'Ciao, sono Marco dell’officina: passa lunedì.' });

test.each(['LUNEDI', 'officina', 'offi marco', '333 555', '+39 333', '0039 333-555-0123'])(
  '"%s" matches',
  (query) => {
    expect(searchMessagesOffline([message], query, [])).toHaveLength(1);
  },
);

test.each(['martedì', 'marco pranzo', '347', '.*', '🙂'])('"%s" does not match', (query) => {
  expect(searchMessagesOffline([message], query, [])).toEqual([]);
});

test('the excerpt starts shortly before the match and keeps its spelling', () => {
  const [result] = searchMessagesOffline([message], 'lunedi', []);

  const markedExcerpt = result?.excerpt?.map(({ text, is_match }) =>
    is_match ? `[${text}]` : text,
  );
  expect(markedExcerpt?.join('')).toBe('…officina: passa [lunedì].');
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMe, buildPage } from '../support/builders';
import { START_TIME } from '../support/clock';
import { server } from '../support/fakeServer';
import { buildMessage, serveMessages, WITHHELD_CALLER } from '../support/messages';
import { emitChanged, getCurrentRoute, renderApp, setConnected } from '../support/renderApp';

const UNKNOWN_NUMBER = '+393475550198';

describe('a message row', () => {
  test.each([
    ['the device contact before the group label', { caller_label: 'Officina' }, 'Marco Bianchi'],
    ['the group label', { caller_number: UNKNOWN_NUMBER, caller_label: 'Idraulico' }, 'Idraulico'],
    ['the formatted number', { caller_number: UNKNOWN_NUMBER }, '347 555 0198'],
    ['a short caller id unchanged', { caller_number: '119' }, '119'],
    ['a withheld caller', WITHHELD_CALLER, 'Numero privato'],
    ['a revealed number', { ...WITHHELD_CALLER, revealed_number: UNKNOWN_NUMBER }, '347 555 0198'],
    [
      'the revealed badge',
      { ...WITHHELD_CALLER, revealed_number: UNKNOWN_NUMBER },
      'Numero svelato',
    ],
    [
      'the abroad badge',
      { is_foreign: true, caller_country: 'Regno Unito' },
      'Estero · Regno Unito',
    ],
    ['the duration', { duration_s: 101 }, '1:41'],
  ])('shows %s', async (_description, overrides, expectedText) => {
    serveMessages([buildMessage(overrides)]);

    await renderApp();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['pending', 'Sto trascrivendo…'],
    ['failed', 'Trascrizione non disponibile'],
    ['skipped', 'Trascrizione non disponibile'],
  ] as const)('explains a %s transcript', async (transcriptState, expectedText) => {
    serveMessages([buildMessage({ transcript: null, transcript_state: transcriptState })]);

    await renderApp();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the number when the contacts permission is denied', async () => {
    serveMessages([buildMessage()]);

    await renderApp({ permissions: { contacts: 'denied' } });

    expect(await screen.findByText('333 555 0123')).toBeOnTheScreen();
  });

  test('opens its message', async () => {
    serveMessages([buildMessage({ id: 'message-id' })]);
    await renderApp();

    fireEvent.press(await screen.findByText('Marco Bianchi'));

    await screen.findByRole('button', { name: 'Richiama' });
    expect(getCurrentRoute()?.params).toEqual({ messageId: 'message-id' });
  });

  test('gives screen readers its caller, read state, date, duration and transcript', async () => {
    serveMessages([buildMessage({ started_at: START_TIME.subtract(5, 'minute').toISOString() })]);

    await renderApp();

    const name = 'Marco Bianchi, Non letto, 5 min fa, 24 secondi, La macchina è pronta.';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('the unread filter', () => {
  beforeEach(() => {
    serveMessages([
      buildMessage({ transcript: 'Nuovo' }),
      buildMessage({ transcript: 'Vecchio', read: true }),
    ]);
  });

  test.each([
    ['online', true],
    ['offline', false],
  ])('hides read messages while %s', async (_description, isConnected) => {
    const services = await renderApp({ me: buildMe({ unread_message_count: 1 }) });
    await screen.findByText('Vecchio');
    await setConnected(services, isConnected);

    fireEvent.press(screen.getByRole('radio', { name: 'Non letti · 1' }));

    expect(await screen.findByText('Nuovo')).toBeOnTheScreen();
    expect(screen.queryByText('Vecchio')).not.toBeOnTheScreen();
  });

  test.each([
    ['Tutti', 'Non letti'],
    ['Non letti', 'Tutti'],
  ])('offline, "%s" has a message that arrived under "%s"', async (name, previousName) => {
    const services = await renderApp();
    fireEvent.press(screen.getByRole('radio', { name }));
    await screen.findByText('Nuovo');
    fireEvent.press(screen.getByRole('radio', { name: previousName }));
    serveMessages([buildMessage({ transcript: 'Ultimo' })]);
    await emitChanged('messages');
    await screen.findByText('Ultimo');
    await setConnected(services, false);

    fireEvent.press(screen.getByRole('radio', { name }));

    expect(await screen.findByText('Ultimo')).toBeOnTheScreen();
  });

  test('says when everything has been read', async () => {
    serveMessages([buildMessage({ read: true })]);
    await renderApp();

    fireEvent.press(screen.getByRole('radio', { name: 'Non letti' }));

    expect(await screen.findByText('Hai letto tutto')).toBeOnTheScreen();
  });
});

test('the tab announces the unread count', async () => {
  await renderApp({ me: buildMe({ unread_message_count: 2 }) });

  expect(screen.getByRole('tab', { name: 'Messaggi, 2 non letti' })).toBeSelected();
});

test('a finished transcript replaces the pending text without a refresh', async () => {
  const message = buildMessage();
  serveMessages([{ ...message, transcript: null, transcript_state: 'pending' }]);
  await renderApp();
  await screen.findByText('Sto trascrivendo…');

  serveMessages([message]);
  await emitChanged('messages');

  expect(await screen.findByText('La macchina è pronta.')).toBeOnTheScreen();
});

test('a skeleton shows while the list loads', async () => {
  server.respond('GET /messages', new Promise(() => {}));

  await renderApp();

  expect(screen.getByRole('progressbar', { name: 'Caricamento in corso' })).toBeOnTheScreen();
});

test('an account without messages sees the empty state', async () => {
  await renderApp();

  expect(await screen.findByText('Ancora nessun messaggio')).toBeOnTheScreen();
});

test('a failed list loads after a retry', async () => {
  server.fail('GET /messages', 500, 'internal_error');
  await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Riprova' });

  serveMessages([buildMessage()]);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Marco Bianchi')).toBeOnTheScreen();
});

test('a message that arrives while the list first loads is shown', async () => {
  let completeRequest = (_body: object) => {};
  server.respond('GET /messages', new Promise((resolve) => (completeRequest = resolve)));
  await renderApp();
  serveMessages([buildMessage()]);

  await emitChanged('messages');
  await act(async () => completeRequest(buildPage([])));

  expect(await screen.findByText('Marco Bianchi')).toBeOnTheScreen();
});

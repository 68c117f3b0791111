import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildBlockEntry } from '../support/blocks';
import { buildMe, buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { WITHHELD_CALLER } from '../support/messages';
import { getCurrentRoute, renderApp, setConnected } from '../support/renderApp';
import {
  AUDIO_FILE_NAME,
  MESSAGE_ID,
  openMessage,
  renderMessage,
  serveMessage,
} from './renderMessage';

const STARTED_AT = dayjs('2027-01-08T09:36').toISOString();
const ACTION_LABELS = ['Richiama', 'Blocca', 'Aggiungi a un gruppo', 'Elimina'];
const EXPIRED_ACCOUNT = { me: buildMe({ subscription: { status: 'expired' } }) };

function getOfferedActions(): string[] {
  return ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }));
}

beforeEach(() => serveMessage({ started_at: STARTED_AT }));

test.each([
  ['a presented number', {}, ACTION_LABELS],
  ['a revealed number', { ...WITHHELD_CALLER, revealed_number: '+393475550198' }, ACTION_LABELS],
  ['a withheld number', WITHHELD_CALLER, ['Elimina']],
  ['a short code', { caller_number: '190' }, ['Richiama', 'Elimina']],
  ['a caller id that is text', { caller_number: 'centralino' }, ['Elimina']],
])('offers the actions that apply to %s', async (_description, caller, expectedLabels) => {
  serveMessage(caller);

  await renderMessage();

  expect(getOfferedActions()).toEqual(expectedLabels);
});

test('calls back', async () => {
  const { links } = await renderMessage();

  await pressButton('Richiama');

  expect(links.openedUrls).toEqual(['tel:+393335550123']);
});

test.each(['Blocca', 'Aggiungi a un gruppo'])(
  '"%s" opens a sheet about the caller',
  async (label) => {
    await renderMessage();

    await pressButton(label);

    expect(await screen.findByRole('button', { name: 'Chiudi' })).toBeOnTheScreen();
    expect(screen.getByText(/Marco Bianchi/)).toBeOnTheScreen();
  },
);

test('offers to unblock a blocked caller', async () => {
  server.respond('GET /blocks', buildPage([buildBlockEntry({ number_e164: '+393335550123' })]));

  await renderMessage();

  expect(await screen.findByRole('button', { name: 'Sblocca' })).toBeVisible();
});

test('recognizes a blocked caller offline', async () => {
  server.respond('GET /blocks', buildPage([buildBlockEntry({ number_e164: '+393335550123' })]));
  const services = await renderApp();
  await screen.findByText('Marco Bianchi');
  await setConnected(services, false);

  await openMessage();

  expect(await screen.findByRole('button', { name: 'Sblocca' })).toBeVisible();
});

test('opens the history of the caller', async () => {
  await renderMessage();

  await pressButton('Tutte le chiamate di questo numero');

  expect(getCurrentRoute()).toMatchObject({
    name: 'CallerHistory',
    params: { number: '+393335550123' },
  });
});

test('deletes the message after confirmation and returns to the list', async () => {
  await renderMessage();

  await pressButton('Elimina');
  await screen.findByText('Elimino il messaggio?');
  await pressButton('Elimina');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Messages'));
  expect(server.getRequests(`DELETE /messages/${MESSAGE_ID}`)).toHaveLength(1);
});

test('shares the audio in a file named after the caller and the date', async () => {
  const { sharing } = await renderMessage();

  await pressButton('Condividi');
  await pressButton(/L’audio/);

  await waitFor(() =>
    expect(sharing.sharedItems).toEqual([
      {
        uri: `file:///cache/${AUDIO_FILE_NAME}`,
        fileName: 'Messaggio-Marco Bianchi-2027-01-08-0936.m4a',
      },
    ]),
  );
});

test('shares the transcript with the caller and the date', async () => {
  const { sharing } = await renderMessage();

  await pressButton('Condividi');
  await pressButton(/Il testo/);

  await waitFor(() =>
    expect(sharing.sharedItems).toEqual([
      { text: 'Messaggio da Marco Bianchi, 8 gennaio 2027 alle 09:36:\n\nLa macchina è pronta.' },
    ]),
  );
});

test('shares the audio at once when there is no transcript', async () => {
  serveMessage({ transcript: null, transcript_state: 'failed' });
  const { sharing } = await renderMessage();

  await pressButton('Condividi');

  await waitFor(() => expect(sharing.sharedItems).toMatchObject([{ uri: expect.any(String) }]));
});

test('an expired account has no edit actions', async () => {
  await renderMessage(EXPIRED_ACCOUNT);

  expect(getOfferedActions()).toEqual(['Richiama']);
});

test('an expired account gets a renewal prompt that opens the paywall', async () => {
  await renderMessage(EXPIRED_ACCOUNT);

  await pressButton('Rinnova l’abbonamento');

  expect(getCurrentRoute()?.name).toBe('Paywall');
});

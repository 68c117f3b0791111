import { screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { serveMessages } from '../support/messages';
import { emitChanged, getCurrentRoute, renderApp, setConnected } from '../support/renderApp';
import {
  AUDIO_FILE_NAME,
  MESSAGE_ID,
  openMessage,
  renderMessage,
  renderPlayingMessage,
  serveMessage,
  startPlayback,
} from './renderMessage';

const MISSING_TITLE = 'Questo messaggio non c’è più';
const OFFLINE_AUDIO_ERROR = 'Per scaricare questo audio mi serve la connessione.';

function getReadUpdates() {
  return server.getBodies('POST /messages/bulk-update');
}

async function openListedMessageOffline() {
  const services = await renderApp();
  await screen.findByText('La macchina è pronta.');
  await setConnected(services, false);
  await openMessage();
  await screen.findByText(OFFLINE_AUDIO_ERROR);
  return services;
}

beforeEach(() => serveMessage());

test('opening an unread message marks it as read', async () => {
  await renderMessage();

  await waitFor(() => expect(getReadUpdates()).toEqual([{ ids: [MESSAGE_ID], read: true }]));
});

test('opening a read message sends no update', async () => {
  serveMessage({ read: true });

  await renderPlayingMessage();

  expect(getReadUpdates()).toEqual([]);
});

describe('with nothing cached, as after a tap on a push', () => {
  beforeEach(() => server.respond('GET /messages', buildPage([])));

  test('shows a skeleton while the message loads', async () => {
    server.handle('GET /messages/:id', () => new Promise(() => {}));
    await renderApp();

    await openMessage();

    expect(screen.getByRole('progressbar', { name: 'Caricamento in corso' })).toBeVisible();
  });

  test('shows the fetched message', async () => {
    await renderMessage();

    expect(await screen.findByRole('heading', { name: 'Marco Bianchi' })).toBeVisible();
  });

  test('retries a failed request', async () => {
    server.fail('GET /messages/:id', 500, 'internal_error');
    await renderApp();
    await openMessage();
    await screen.findByRole('button', { name: 'Riprova' });
    serveMessage();

    await pressButton('Riprova');

    expect(await screen.findByRole('adjustable')).toBeVisible();
  });

  test('a missing message leads back to the list', async () => {
    server.fail('GET /messages/:id', 404, 'not_found');
    await renderApp();
    await openMessage();
    await screen.findByText(MISSING_TITLE);

    await pressButton('Vai ai messaggi');

    expect(getCurrentRoute()?.name).toBe('Messages');
  });
});

test('a deletion on another device stops the playback and removes the cached audio', async () => {
  const { audioCache, audioPlayer } = await renderPlayingMessage();
  serveMessages([]);

  await emitChanged('messages');

  expect(await screen.findByText(MISSING_TITLE)).toBeVisible();
  expect(audioPlayer.playback).toBeNull();
  expect(audioCache.files.has(AUDIO_FILE_NAME)).toBe(false);
});

describe('offline', () => {
  test('a message that was never opened shows its transcript, and no toast', async () => {
    await openListedMessageOffline();

    expect(screen.getByText('La macchina è pronta.')).toBeVisible();
    expect(screen.queryByText(/Senza connessione/)).toBeNull();
  });

  test('reconnection marks the open message as read', async () => {
    const services = await openListedMessageOffline();

    await setConnected(services, true);

    await waitFor(() => expect(getReadUpdates()).toHaveLength(1));
  });

  test('reconnection repeats the failed download', async () => {
    const services = await openListedMessageOffline();

    await setConnected(services, true);

    expect(await screen.findByRole('button', { name: 'Ascolta' })).toBeVisible();
  });

  test('a message that was opened before plays from the cache', async () => {
    const services = await renderMessage();
    await pressButton('Indietro');
    await setConnected(services, false);

    await openMessage();
    await startPlayback();

    expect(services.audioPlayer.playback?.uri).toBe(`file:///cache/${AUDIO_FILE_NAME}`);
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { getAudioFileName } from '../../api/messages';
import { QUERY_CACHE_KEY } from '../../api/queryPersistence';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildCall, buildMessage, serveMessages } from '../support/messages';
import { waitUntilCached } from '../support/offlineCache';
import { emitChanged, navigateTo, renderApp, restartApp } from '../support/renderApp';

const TRANSCRIPT = 'La macchina è pronta.';
const message = buildMessage({ transcript: TRANSCRIPT, read: true });

async function cacheOpenedMessage() {
  const services = await renderApp();
  await pressButton(new RegExp(TRANSCRIPT));
  await waitFor(() => expect(services.audioCache.files.size).toBe(1));
  await waitUntilCached(services, 'waveform');
  await pressButton('Indietro');
  return services;
}

beforeEach(() => {
  serveMessages([message]);
  server.respond('GET /messages/:id/audio', new ArrayBuffer(8));
});

describe.each([
  ['a socket event', () => emitChanged('messages')],
  ['a restart', restartApp],
])('after a deletion on another phone, %s', (_description, synchronize) => {
  test('removes the audio', async () => {
    const services = await cacheOpenedMessage();
    serveMessages([]);

    await synchronize(services);

    await waitFor(() => expect(services.audioCache.files.size).toBe(0));
  });

  test('removes the transcript', async () => {
    const services = await cacheOpenedMessage();
    serveMessages([]);

    await synchronize(services);

    await waitFor(() =>
      expect(services.offlineCache.getItem(QUERY_CACHE_KEY)).not.toContain(TRANSCRIPT),
    );
  });
});

test('a deleted transcript is removed from the cached history of its caller', async () => {
  serveMessages([]);
  const services = await renderApp();
  await screen.findByText('Ancora nessun messaggio');
  server.respond('GET /calls', buildPage([buildCall({ outcome: 'message', message })]));
  await navigateTo({ name: 'CallerHistory', params: { number: '+393335550123' } });
  await waitUntilCached(services, TRANSCRIPT);
  await pressButton('Indietro');

  await emitChanged('messages');

  await waitFor(() =>
    expect(services.offlineCache.getItem(QUERY_CACHE_KEY)).not.toContain(TRANSCRIPT),
  );
});

test('among files that no cached list refers to, only those of deleted messages are removed', async () => {
  const keptFileNames = [getAudioFileName(message.id), 'greeting.wav'];
  const services = createFakeServices();
  for (const fileName of [...keptFileNames, getAudioFileName('deleted')]) {
    await services.audioCache.saveFile(fileName, new ArrayBuffer(8));
  }
  server.respond('GET /messages', buildPage([]));

  await renderApp({ services });

  await waitFor(() => expect([...services.audioCache.files.keys()]).toEqual(keptFileNames));
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { returnToForeground } from '../support/renderApp';
import {
  AUDIO_FILE_NAME,
  openMessage,
  renderMessage,
  renderPlayingMessage,
  serveMessage,
  startPlayback,
} from './renderMessage';

function fireSliderEvent(name: 'valueChange' | 'slidingComplete', positionMs: number) {
  fireEvent(screen.getByTestId('seek-slider', { includeHiddenElements: true }), name, positionMs);
}

beforeEach(() => serveMessage({ read: true }));

test('plays the file that it downloaded into the cache', async () => {
  const { audioPlayer } = await renderPlayingMessage();

  expect(audioPlayer.playback?.uri).toBe(`file:///cache/${AUDIO_FILE_NAME}`);
});

test('downloads the audio once for a message that is opened twice', async () => {
  await renderPlayingMessage();
  await pressButton('Indietro');

  await openMessage();
  await startPlayback();

  expect(server.getRequests('GET /messages/:id/audio')).toHaveLength(1);
});

test('shows the elapsed and the remaining time', async () => {
  await renderPlayingMessage(9400);

  expect(screen.getByRole('adjustable')).toHaveTextContent('0:09−0:15');
});

test('pauses the player', async () => {
  const { audioPlayer } = await renderPlayingMessage();

  await pressButton('Pausa');

  expect(audioPlayer.playback?.isPaused).toBe(true);
});

test.each([
  ['Avanza di 5 secondi', 9000, 14_000],
  ['Avanza di 5 secondi', 22_000, 24_000],
  ['Riavvolgi di 5 secondi', 9000, 4000],
  ['Riavvolgi di 5 secondi', 2000, 0],
])('"%s" seeks from %d ms to %d ms', async (label, positionMs, expectedPositionMs) => {
  const { audioPlayer } = await renderPlayingMessage(positionMs);

  await pressButton(label);

  expect(audioPlayer.playback?.positionMs).toBe(expectedPositionMs);
});

test('starts from a position chosen on the slider before the first play', async () => {
  const { audioPlayer } = await renderMessage();

  fireSliderEvent('slidingComplete', 12_000);
  await startPlayback();

  expect(audioPlayer.playback?.positionMs).toBe(12_000);
});

test('shows the dragged position instead of the playback progress', async () => {
  const { audioPlayer } = await renderPlayingMessage();

  fireSliderEvent('valueChange', 20_000);
  act(() => audioPlayer.emitProgress(3000));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 20 });
});

test('a screen reader adjusts the position by five seconds', async () => {
  const { audioPlayer } = await renderPlayingMessage(1000);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(audioPlayer.playback?.positionMs).toBe(6000);
});

test('switches the speed to 1.5x and back', async () => {
  const { audioPlayer } = await renderPlayingMessage();

  await pressButton('Velocità 1x');
  expect(audioPlayer.playback?.speed).toBe(1.5);

  await pressButton('Velocità 1.5x');
  expect(audioPlayer.playback?.speed).toBe(1);
});

test.each([
  ['the screen closes', () => pressButton('Indietro')],
  ['another screen opens', () => pressButton('Tutte le chiamate di questo numero')],
  ['the app leaves the foreground', returnToForeground],
])('stops when %s', async (_description, leaveScreen) => {
  const { audioPlayer } = await renderPlayingMessage();

  await leaveScreen();

  expect(audioPlayer.playback).toBeNull();
});

test('a failed download shows an error on the player, whose retry plays the audio', async () => {
  server.fail('GET /messages/:id/audio', 500, 'internal_error');
  const { audioPlayer } = await renderMessage();
  await screen.findByText('Non riesco a scaricare l’audio.');
  server.respond('GET /messages/:id/audio', new ArrayBuffer(8));

  await pressButton('Riprova');

  await waitFor(() => expect(audioPlayer.playback).not.toBeNull());
  expect(screen.queryByText('Non riesco a scaricare l’audio.')).toBeNull();
});

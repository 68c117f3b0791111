import { waitFor } from '@testing-library/react-native';

import { createFakeAudioPlayer } from '../../../dev/fakes/audioPlayer';
import { createFakeAudioCache } from '../../../dev/fakes/storage';
import { createPlayback, stopActivePlayback, type Playback } from '../../store/playback';

const DURATION_MS = 24_000;

const audioPlayer = createFakeAudioPlayer();

function createTestPlayback(download = Promise.resolve('file:///message.m4a')): Playback {
  const source = { key: 'message', durationMs: DURATION_MS, loadUri: () => download };
  return createPlayback(source, { audioPlayer, audioCache: createFakeAudioCache() });
}

async function startPlayback(playback = createTestPlayback()): Promise<Playback> {
  playback.play();
  await waitFor(() => expect(playback.store.getState().status).toBe('playing'));
  return playback;
}

afterEach(() => {
  stopActivePlayback();
  jest.restoreAllMocks();
});

test('resumes a paused playback without restarting the file', async () => {
  const playback = await startPlayback();
  const start = jest.spyOn(audioPlayer, 'start');

  playback.pause();
  playback.play();

  expect(audioPlayer.playback?.isPaused).toBe(false);
  expect(start).not.toHaveBeenCalled();
});

test('applies a speed chosen before the first play', async () => {
  const playback = createTestPlayback();

  playback.setSpeed(1.5);
  await startPlayback(playback);

  expect(audioPlayer.playback?.speed).toBe(1.5);
});

test.each([
  ['the end of the file rewinds', 23_400, 0],
  ['an interruption keeps the position', 9000, 9000],
])('%s', async (_description, lastPositionMs, expectedPositionMs) => {
  const playback = await startPlayback();

  audioPlayer.emitProgress(lastPositionMs);
  audioPlayer.emitEnd();

  expect(playback.store.getState()).toMatchObject({
    status: 'stopped',
    positionMs: expectedPositionMs,
  });
});

test('plays from the start after a seek to the end', async () => {
  const playback = createTestPlayback();

  playback.seek(DURATION_MS);
  await startPlayback(playback);

  expect(audioPlayer.playback?.positionMs).toBe(0);
});

test('ignores progress that precedes the completion of a seek', async () => {
  const playback = await startPlayback();

  playback.seek(20_000);
  audioPlayer.emitProgress(1000);

  expect(playback.store.getState().positionMs).toBe(20_000);
});

test('starting a playback stops the previous one', async () => {
  const firstPlayback = await startPlayback();

  await startPlayback();

  expect(firstPlayback.store.getState().status).toBe('stopped');
});

test('stopping a replaced playback leaves the current one playing', async () => {
  const firstPlayback = await startPlayback();
  await startPlayback();

  firstPlayback.stop();

  expect(audioPlayer.playback).not.toBeNull();
});

test('a download that completes after a stop does not start the player', async () => {
  let completeDownload: (uri: string) => void = () => {};
  const slowPlayback = createTestPlayback(new Promise((resolve) => (completeDownload = resolve)));
  const start = jest.spyOn(audioPlayer, 'start');
  slowPlayback.play();

  slowPlayback.stop();
  completeDownload('file:///slow.m4a');
  await startPlayback();

  expect(start.mock.calls.map(([uri]) => uri)).toEqual(['file:///message.m4a']);
});

test('reports a file that the player refuses', async () => {
  const error = new Error('The file cannot be decoded');
  jest.spyOn(audioPlayer, 'start').mockRejectedValue(error);
  const playback = createTestPlayback();

  playback.play();

  await waitFor(() =>
    expect(playback.store.getState()).toMatchObject({ status: 'stopped', error }),
  );
});

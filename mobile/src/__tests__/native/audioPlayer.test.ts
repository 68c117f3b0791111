import { nativeAudioSession } from '../support/nativeAudioSession';

import { waitFor } from '@testing-library/react-native';

import { getLatestSound } from '../../__mocks__/react-native-nitro-sound';
import { createAudioPlayer } from '../../services/native/audioPlayer';
import { createAudioSession } from '../../services/native/audioSession';

const URI = 'file:///first.m4a';

function buildOptions(overrides = {}) {
  return { startPositionMs: 0, speed: 1, onProgress: jest.fn(), onEnd: jest.fn(), ...overrides };
}

async function startPlayback(overrides = {}) {
  const player = createAudioPlayer(createAudioSession());
  const options = buildOptions(overrides);
  await player.start(URI, options);
  return { player, sound: getLatestSound(), ...options };
}

test('playback starts at the requested position and speed', async () => {
  const { sound } = await startPlayback({ startPositionMs: 4000, speed: 1.5 });

  expect(sound.player).toEqual({ uri: URI, isPlaying: true, positionMs: 4000, speed: 1.5 });
});

test('progress is reported only from the start position on', async () => {
  const { sound, onProgress } = await startPlayback({ startPositionMs: 4000 });

  sound.playbackListener?.({ currentPosition: 4100, duration: 30_000 });

  expect(onProgress.mock.calls).toEqual([[4100]]);
});

test('the progress interval is given in seconds', async () => {
  const { sound } = await startPlayback();

  expect(sound.subscriptionDurationSeconds).toBe(0.1);
});

test('seeking moves the position', async () => {
  const { player, sound } = await startPlayback();

  await player.seek(12_000);

  expect(sound.player?.positionMs).toBe(12_000);
});

test('changing the speed does not resume a paused playback', async () => {
  const { player, sound } = await startPlayback();
  await player.pause();

  await player.setSpeed(1.5);

  expect(sound.player?.isPlaying).toBe(false);
});

test('a speed chosen while paused applies on resume', async () => {
  const { player, sound } = await startPlayback();
  await player.pause();
  await player.setSpeed(1.5);

  await player.resume();

  expect(sound.player).toMatchObject({ isPlaying: true, speed: 1.5 });
});

test('an iOS interruption ends playback without a jump to the end of the file', async () => {
  const { sound, onEnd, onProgress } = await startPlayback();

  sound.playbackListener?.({ currentPosition: 30_000, duration: 30_000 });
  sound.endListener?.();

  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(onProgress).not.toHaveBeenCalled();
});

test('a command that arrives after the end does not reach the native player', async () => {
  const { player, sound } = await startPlayback();
  sound.endListener?.();

  await player.setSpeed(1.5);

  expect(sound.player?.speed).toBe(1);
});

test('an end event that arrives after stop is ignored', async () => {
  const { player, sound, onEnd } = await startPlayback();
  await player.stop();

  sound.endListener?.();

  expect(onEnd).not.toHaveBeenCalled();
});

test('a stop during a slow start leaves nothing playing', async () => {
  const player = createAudioPlayer(createAudioSession());

  await Promise.all([player.start(URI, buildOptions()), player.stop()]);

  expect(getLatestSound().player).toBeNull();
});

test('a replaced playback receives no more progress', async () => {
  const { player, sound, onProgress } = await startPlayback();
  await player.start('file:///second.m4a', buildOptions());

  sound.playbackListener?.({ currentPosition: 100, duration: 30_000 });

  expect(onProgress).not.toHaveBeenCalled();
});

test('playback activates the audio session', async () => {
  await startPlayback();

  expect(nativeAudioSession.isActive).toBe(true);
});

test.each(['pause', 'stop'] as const)('%s deactivates the audio session', async (command) => {
  const { player } = await startPlayback();

  await player[command]();

  expect(nativeAudioSession.isActive).toBe(false);
});

test('the end of the file deactivates the audio session', async () => {
  const { sound } = await startPlayback();

  sound.endListener?.();

  expect(nativeAudioSession.isActive).toBe(false);
});

test('resume reactivates the audio session', async () => {
  const { player } = await startPlayback();
  await player.pause();

  await player.resume();

  expect(nativeAudioSession.isActive).toBe(true);
});

test('a loss of audio focus stops playback and reports the end', async () => {
  const { sound, onEnd } = await startPlayback();

  nativeAudioSession.emitFocusLoss();

  await waitFor(() => expect(onEnd).toHaveBeenCalledTimes(1));
  expect(sound.player).toBeNull();
});

test('playback does not start when audio focus is denied', async () => {
  nativeAudioSession.isFocusDenied = true;

  await expect(startPlayback()).rejects.toThrow('requestAudioFocus');

  expect(getLatestSound().player).toBeNull();
});

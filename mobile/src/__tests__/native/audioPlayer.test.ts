import { getLatestSound } from '../../__mocks__/react-native-nitro-sound';
import { createAudioPlayer } from '../../services/native/audioPlayer';

const URI = 'file:///first.m4a';

function buildOptions(overrides = {}) {
  return { startPositionMs: 0, speed: 1, onProgress: jest.fn(), onEnd: jest.fn(), ...overrides };
}

async function startPlayback(overrides = {}) {
  const player = createAudioPlayer();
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
  const player = createAudioPlayer();

  await Promise.all([player.start(URI, buildOptions()), player.stop()]);

  expect(getLatestSound().player).toBeNull();
});

test('a replaced playback receives no more progress', async () => {
  const { player, sound, onProgress } = await startPlayback();
  await player.start('file:///second.m4a', buildOptions());

  sound.playbackListener?.({ currentPosition: 100, duration: 30_000 });

  expect(onProgress).not.toHaveBeenCalled();
});

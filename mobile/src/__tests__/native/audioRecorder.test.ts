import { nativeAudioSession } from '../support/nativeAudioSession';

import { toByteArray } from 'base64-js';

import { RECORDED_BASE64_CONTENT, getLatestSound } from '../../__mocks__/react-native-nitro-sound';
import { createAudioRecorder } from '../../services/native/audioRecorder';
import { createAudioSession } from '../../services/native/audioSession';

async function startRecording() {
  const recorder = createAudioRecorder(createAudioSession());
  const onProgress = jest.fn();
  const onInterruption = jest.fn();
  await recorder.start(onProgress, onInterruption);
  return { recorder, sound: getLatestSound(), onProgress, onInterruption };
}

beforeEach(() => jest.useFakeTimers());

test('recording is mono at a speech bit rate, with metering', async () => {
  const { sound } = await startRecording();

  expect(sound.recorder).toMatchObject({
    settings: { AudioChannels: 1, AudioEncodingBitRate: 64_000 },
    meteringEnabled: true,
  });
});

test('stop returns the recorded bytes and a playable URI', async () => {
  const { recorder } = await startRecording();

  const recording = await recorder.stop();

  expect(new Uint8Array(recording.content)).toEqual(toByteArray(RECORDED_BASE64_CONTENT));
  expect(recording.uri).toBe('file:///Caches/recording/greeting.m4a');
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('a metering of %s dBFS is level %s', async (currentMetering, level) => {
  const { sound, onProgress } = await startRecording();

  sound.recordListener?.({ currentPosition: 1200, currentMetering });

  expect(onProgress).toHaveBeenCalledWith({ durationMs: 1200, level });
});

test('an interruption is reported when progress events cease', async () => {
  const { sound, onInterruption } = await startRecording();
  sound.recordListener?.({ currentPosition: 100 });

  jest.runOnlyPendingTimers();

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('no interruption is reported while progress events continue', async () => {
  const { sound, onInterruption } = await startRecording();

  for (let currentPosition = 0; currentPosition < 20_000; currentPosition += 100) {
    sound.recordListener?.({ currentPosition });
    jest.advanceTimersByTime(100);
  }

  expect(onInterruption).not.toHaveBeenCalled();
});

test('no interruption is reported while a scroll gesture suspends progress events', async () => {
  const { sound, onInterruption } = await startRecording();
  sound.recordListener?.({ currentPosition: 100 });

  jest.advanceTimersByTime(4000);

  expect(onInterruption).not.toHaveBeenCalled();
});

test('no interruption is reported after stop', async () => {
  const { recorder, sound, onInterruption } = await startRecording();
  sound.recordListener?.({ currentPosition: 100 });

  await recorder.stop();
  jest.runOnlyPendingTimers();

  expect(onInterruption).not.toHaveBeenCalled();
});

test('a stop during a slow start releases the microphone', async () => {
  const recorder = createAudioRecorder(createAudioSession());

  await Promise.all([recorder.start(jest.fn(), jest.fn()), recorder.stop()]);

  expect(getLatestSound().recorder).toBeNull();
});

test('recording activates the audio session', async () => {
  await startRecording();

  expect(nativeAudioSession.isActive).toBe(true);
});

test('stop deactivates the audio session', async () => {
  const { recorder } = await startRecording();

  await recorder.stop();

  expect(nativeAudioSession.isActive).toBe(false);
});

test('a failed stop deactivates the audio session', async () => {
  const { recorder, sound } = await startRecording();
  jest.spyOn(sound, 'stopRecorder').mockRejectedValue(new Error('stop failed'));

  await expect(recorder.stop()).rejects.toThrow('stop failed');

  expect(nativeAudioSession.isActive).toBe(false);
});

test('a loss of audio focus is reported as an interruption', async () => {
  const { onInterruption } = await startRecording();

  nativeAudioSession.emitFocusLoss();

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('the microphone stays closed when audio focus is denied', async () => {
  nativeAudioSession.isFocusDenied = true;

  await expect(startRecording()).rejects.toThrow('requestAudioFocus');

  expect(getLatestSound().recorder).toBeNull();
});

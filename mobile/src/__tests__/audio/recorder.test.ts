import { createFakeAudioRecorder } from '../../../dev/fakes/audioRecorder';
import { createRecorderStore } from '../../store/recorder';

function createTestRecorder() {
  const audioRecorder = createFakeAudioRecorder();
  const { getState } = createRecorderStore(audioRecorder, 60_000);
  return { audioRecorder, getState, start: getState().start, stop: getState().stop };
}

test('a stop during a slow start closes the microphone', async () => {
  const { audioRecorder, start, stop } = createTestRecorder();

  await Promise.all([start(), stop()]);

  expect(audioRecorder.isRecording()).toBe(false);
});

test('two simultaneous stops keep the recording', async () => {
  const { audioRecorder, getState, start, stop } = createTestRecorder();
  await start();
  audioRecorder.emitProgress({ durationMs: 5000, level: 0.5 });

  await Promise.all([stop(), stop()]);

  expect(getState()).toMatchObject({ recording: { contentType: 'audio/mp4' }, failure: null });
});

test('collects the input levels as percentages', async () => {
  const { audioRecorder, getState, start } = createTestRecorder();
  await start();

  audioRecorder.emitProgress({ durationMs: 100, level: 0.25 });
  audioRecorder.emitProgress({ durationMs: 200, level: 1 });

  expect(getState().levels).toEqual([25, 100]);
});

test.each([
  [300, 'tooShort'],
  [5000, 'stopFailed'],
])('a rejected stop after %d ms is reported as %s', async (durationMs, expectedFailure) => {
  const { audioRecorder, getState, start, stop } = createTestRecorder();
  jest.spyOn(audioRecorder, 'stop').mockRejectedValue(new Error('stop failed'));
  await start();
  audioRecorder.emitProgress({ durationMs, level: 0.5 });

  await stop();

  expect(getState()).toMatchObject({ status: 'idle', recording: null, failure: expectedFailure });
});

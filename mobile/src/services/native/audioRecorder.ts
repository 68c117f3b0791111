import { readFile } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { type AudioSet, createSound } from 'react-native-nitro-sound';

import type { AudioRecorder } from '../types';
import type { AudioSession } from './audioSession';
import { RECORDING_DIRECTORY, createPrivateDirectory, removePathIfExists } from './fileSystem';
import { createTaskQueue } from './taskQueue';

// Both platforms write AAC in an MPEG-4 container, whatever the extension.
const RECORDING_PATH = `${RECORDING_DIRECTORY}/greeting.m4a`;
// 60 s take 480 kB, a third of the size with nitro-sound's stereo default.
const SPEECH_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const PROGRESS_INTERVAL_S = 0.1;
// Longer than a scroll gesture, during which iOS suspends nitro-sound's progress timer.
const INTERRUPTION_TIMEOUT_MS = 5000;
const SILENCE_LEVEL_DBFS = -60;

function normalizeLevel(levelDbfs: number): number {
  return Math.min(1, Math.max(0, 1 - levelDbfs / SILENCE_LEVEL_DBFS));
}

export function createAudioRecorder(session: AudioSession): AudioRecorder {
  const sound = createSound();
  // A stop that overtook a slow start would leave the microphone open.
  const enqueueTask = createTaskQueue();
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);

  return {
    start: (onProgress, onInterruption) =>
      enqueueTask(async () => {
        await createPrivateDirectory(RECORDING_DIRECTORY);
        await removePathIfExists(RECORDING_PATH);
        sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_LEVEL_DBFS }) => {
          // iOS has no interruption event: the progress events just cease.
          clearTimeout(interruptionTimer);
          interruptionTimer = setTimeout(onInterruption, INTERRUPTION_TIMEOUT_MS);
          onProgress({ durationMs: currentPosition, level: normalizeLevel(currentMetering) });
        });
        await session.acquire('recorder', onInterruption, () =>
          sound.startRecorder(RECORDING_PATH, SPEECH_SETTINGS, /* meteringEnabled */ true),
        );
      }),

    stop: () =>
      enqueueTask(async () => {
        sound.removeRecordBackListener();
        const uri = await sound.stopRecorder().finally(() => {
          clearTimeout(interruptionTimer);
          session.release('recorder');
        });
        const bytes = new Uint8Array(toByteArray(await readFile(RECORDING_PATH, 'base64')));
        return { uri, content: bytes.buffer, contentType: 'audio/mp4' };
      }),
  };
}

import { createStore, type StoreApi } from 'zustand';

import type { AudioRecorder, Recording, RecordingProgress } from '../services/types';
import { stopActivePlayback } from './playback';

const MIN_DURATION_MS = 1000;

export interface RecorderState {
  status: 'idle' | 'starting' | 'recording' | 'stopping';
  durationMs: number;
  /** One input level from 0 to 100 for each progress event. */
  levels: number[];
  /** The last completed recording, until the next one starts. */
  recording: Recording | null;
  failure: 'startFailed' | 'stopFailed' | 'tooShort' | null;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The recorder stops by itself at `maxDurationMs` and on an interruption, and keeps the audio. */
export function createRecorderStore(
  audioRecorder: AudioRecorder,
  maxDurationMs: number,
): StoreApi<RecorderState> {
  return createStore<RecorderState>((setState, getState) => {
    let pendingStart = Promise.resolve();

    function handleProgress({ durationMs, level }: RecordingProgress) {
      setState(({ levels }) => ({ durationMs, levels: [...levels, Math.round(level * 100)] }));
      if (durationMs >= maxDurationMs) {
        stop();
      }
    }

    async function start() {
      if (getState().status !== 'idle') {
        return;
      }
      stopActivePlayback();
      setState({ status: 'starting', durationMs: 0, levels: [], recording: null, failure: null });
      pendingStart = audioRecorder.start(handleProgress, stop).then(
        () => setState({ status: 'recording' }),
        () => setState({ status: 'idle', failure: 'startFailed' }),
      );
      await pendingStart;
    }

    async function stop() {
      // A stop that overtook the start would leave the microphone open.
      await pendingStart;
      if (getState().status !== 'recording') {
        return;
      }
      setState({ status: 'stopping' });
      const recording = await audioRecorder.stop().catch(() => null);
      // Android also rejects the stop of a very short recording, so the duration is checked first.
      if (getState().durationMs < MIN_DURATION_MS) {
        setState({ status: 'idle', failure: 'tooShort' });
      } else {
        setState({ status: 'idle', recording, failure: recording ? null : 'stopFailed' });
      }
    }

    return {
      status: 'idle',
      durationMs: 0,
      levels: [],
      recording: null,
      failure: null,
      start,
      stop,
    };
  });
}

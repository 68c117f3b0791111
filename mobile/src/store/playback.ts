import { createStore, type StoreApi } from 'zustand';

import type { AudioSource } from '../api/audioSources';
import type { Services } from '../services/types';

/** Durations are rounded to whole seconds, and the last progress event precedes the end. */
const END_TOLERANCE_MS = 1500;

export interface PlaybackState {
  /** `paused` still holds the device's player; `stopped` has released it. */
  status: 'stopped' | 'loading' | 'playing' | 'paused';
  positionMs: number;
  speed: number;
  /** The failure of the last download or player command. */
  error: Error | null;
}

export interface Playback {
  store: StoreApi<PlaybackState>;
  /** Downloads the audio without playing it. */
  preload(): void;
  play(): void;
  pause(): void;
  /** Releases the device's player and keeps the position. */
  stop(): void;
  seek(positionMs: number): void;
  setSpeed(speed: number): void;
}

/** The device has one player, which at most one playback holds. */
let activePlayback: Playback | null = null;

export function stopActivePlayback(): void {
  activePlayback?.stop();
}

export function createPlayback(
  source: AudioSource,
  { audioCache, audioPlayer }: Pick<Services, 'audioCache' | 'audioPlayer'>,
): Playback {
  const store = createStore<PlaybackState>(() => ({
    status: 'stopped',
    positionMs: 0,
    speed: 1,
    error: null,
  }));
  const { getState, setState } = store;
  const { durationMs = Infinity } = source;
  let pendingLoad: Promise<string> | null = null;
  let pendingSeekCount = 0;
  let stopCount = 0;

  function loadUri(): Promise<string> {
    pendingLoad ??= source.loadUri(audioCache).finally(() => {
      pendingLoad = null;
    });
    return pendingLoad;
  }

  function hasStarted(): boolean {
    return getState().status === 'playing' || getState().status === 'paused';
  }

  function handleError(error: Error) {
    stop();
    setState({ error });
  }

  function handleProgress(positionMs: number) {
    // Until a seek completes, the player reports the position from before it.
    if (pendingSeekCount === 0) {
      setState({ positionMs });
    }
  }

  /** iOS reports an interruption as the end, so only an end near `durationMs` rewinds. */
  function handleEnd() {
    stop();
    if (getState().positionMs >= durationMs - END_TOLERANCE_MS) {
      setState({ positionMs: 0 });
    }
  }

  /** Returns a version of `callback` that does nothing after the next `stop`. */
  function ignoreAfterStop<Args extends unknown[]>(callback: (...args: Args) => unknown) {
    const initialStopCount = stopCount;
    return (...args: Args) => (stopCount === initialStopCount ? callback(...args) : undefined);
  }

  function startPlayer(uri: string): Promise<void> {
    const { positionMs, speed } = getState();
    const startPositionMs = positionMs < durationMs ? positionMs : 0;
    setState({ status: 'playing', positionMs: startPositionMs });
    return audioPlayer.start(uri, {
      startPositionMs,
      speed,
      onProgress: ignoreAfterStop(handleProgress),
      onEnd: ignoreAfterStop(handleEnd),
    });
  }

  function preload() {
    loadUri().then(() => setState({ error: null }), handleError);
  }

  function play() {
    if (getState().status === 'paused') {
      setState({ status: 'playing' });
      audioPlayer.resume().catch(handleError);
    } else if (getState().status === 'stopped') {
      stopActivePlayback();
      activePlayback = playback;
      setState({ status: 'loading', error: null });
      loadUri().then(ignoreAfterStop(startPlayer)).catch(ignoreAfterStop(handleError));
    }
  }

  function pause() {
    if (getState().status === 'playing') {
      setState({ status: 'paused' });
      audioPlayer.pause().catch(handleError);
    }
  }

  function stop() {
    if (activePlayback !== playback) {
      return;
    }
    activePlayback = null;
    stopCount += 1;
    setState({ status: 'stopped' });
    audioPlayer.stop().catch(handleError);
  }

  function seek(requestedPositionMs: number) {
    const positionMs = Math.round(Math.min(Math.max(requestedPositionMs, 0), durationMs));
    setState({ positionMs });
    if (hasStarted()) {
      pendingSeekCount += 1;
      audioPlayer
        .seek(positionMs)
        .catch(handleError)
        .finally(() => {
          pendingSeekCount -= 1;
        });
    }
  }

  function setSpeed(speed: number) {
    setState({ speed });
    if (hasStarted()) {
      audioPlayer.setSpeed(speed).catch(handleError);
    }
  }

  const playback: Playback = { store, preload, play, pause, stop, seek, setSpeed };
  return playback;
}

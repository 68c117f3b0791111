import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer, PlaybackOptions } from '../types';
import type { AudioSession } from './audioSession';
import { createTaskQueue } from './taskQueue';

const PROGRESS_INTERVAL_S = 0.1;

interface Playback {
  options: PlaybackOptions;
  state: 'starting' | 'playing' | 'paused';
  speed: number;
}

export function createAudioPlayer(session: AudioSession): AudioPlayer {
  const sound = createSound();
  // nitro-sound runs each command on a thread pool, so concurrent commands could be reordered.
  const enqueueTask = createTaskQueue();
  let playback: Playback | null = null;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_S);
  sound.addPlayBackListener(({ currentPosition, duration }) => {
    // On an interruption iOS reports `duration` as the position, which would lose the real one.
    if (playback?.state === 'playing' && currentPosition < duration) {
      playback.options.onProgress(currentPosition);
    }
  });
  sound.addPlaybackEndListener(() => {
    if (playback) {
      const { options } = playback;
      playback = null;
      session.release('player');
      options.onEnd();
    }
  });

  /** Skips `command` if the playback ends first, because Android would then restart the file. */
  function enqueueCommand(command: (current: Playback) => Promise<unknown>): Promise<void> {
    return enqueueTask(async () => {
      if (playback) {
        await command(playback);
      }
    });
  }

  async function stopPlayback(): Promise<void> {
    playback = null;
    await sound.stopPlayer().finally(() => session.release('player'));
  }

  function interruptPlayback(): Promise<void> {
    return enqueueCommand(({ options }) => stopPlayback().finally(() => options.onEnd()));
  }

  return {
    start: (uri, options) =>
      enqueueTask(async () => {
        await stopPlayback();
        await session.acquire('player', interruptPlayback, () => sound.startPlayer(uri));
        const current: Playback = { options, state: 'starting', speed: options.speed };
        playback = current;
        // Seeking rejects before playback starts, and Android resets the speed on every start.
        if (options.startPositionMs > 0) {
          await sound.seekToPlayer(options.startPositionMs);
        }
        await sound.setPlaybackSpeed(options.speed);
        current.state = 'playing';
      }),

    pause: () =>
      enqueueCommand(async (current) => {
        current.state = 'paused';
        await sound.pausePlayer();
        session.release('player');
      }),

    resume: () =>
      enqueueCommand(async (current) => {
        if (current.state === 'paused') {
          await session.acquire('player', interruptPlayback, () => sound.resumePlayer());
          await sound.setPlaybackSpeed(current.speed);
          current.state = 'playing';
        }
      }),

    seek: (positionMs) => enqueueCommand(() => sound.seekToPlayer(positionMs)),

    setSpeed: (speed) =>
      enqueueCommand(async (current) => {
        current.speed = speed;
        // Setting the speed resumes a paused Android MediaPlayer, so `resume` applies it instead.
        if (current.state === 'playing') {
          await sound.setPlaybackSpeed(speed);
        }
      }),

    stop: () => enqueueTask(stopPlayback),
  };
}

import type { AudioPlayer, PlaybackOptions } from '../../src/services/types';

interface Playback {
  uri: string;
  positionMs: number;
  speed: number;
  isPaused: boolean;
  options: PlaybackOptions;
}

export interface FakeAudioPlayer extends AudioPlayer {
  /** Null before `start` and after the playback has stopped or ended. */
  playback: Playback | null;
  emitProgress(positionMs: number): void;
  emitEnd(): void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  function updatePlayback(changes: Partial<Playback>): Playback {
    if (player.playback === null) {
      throw new Error('AudioPlayer has no playback in progress');
    }
    return Object.assign(player.playback, changes);
  }

  const player: FakeAudioPlayer = {
    playback: null,
    async start(uri, options) {
      const { startPositionMs: positionMs, speed } = options;
      player.playback = { uri, positionMs, speed, isPaused: false, options };
    },
    async pause() {
      updatePlayback({ isPaused: true });
    },
    async resume() {
      updatePlayback({ isPaused: false });
    },
    async seek(positionMs) {
      updatePlayback({ positionMs });
    },
    async setSpeed(speed) {
      updatePlayback({ speed });
    },
    async stop() {
      player.playback = null;
    },
    emitProgress(positionMs) {
      updatePlayback({ positionMs }).options.onProgress(positionMs);
    },
    emitEnd() {
      const endedPlayback = player.playback;
      player.playback = null;
      endedPlayback?.options.onEnd();
    },
  };
  return player;
}

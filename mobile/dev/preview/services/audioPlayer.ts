import type { AudioPlayer } from '../../../src/services/types';

const PROGRESS_INTERVAL_MS = 100;

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  let progressTimer: number | undefined;

  function stopPlayback() {
    window.clearInterval(progressTimer);
    audio.pause();
  }

  return {
    async start(uri, { startPositionMs, speed, onProgress, onEnd }) {
      stopPlayback();
      audio.src = uri;
      audio.currentTime = startPositionMs / 1000;
      audio.playbackRate = speed;
      audio.onended = () => {
        stopPlayback();
        onEnd();
      };
      progressTimer = window.setInterval(() => {
        if (!audio.paused) {
          onProgress(audio.currentTime * 1000);
        }
      }, PROGRESS_INTERVAL_MS);
      await audio.play();
    },
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async setSpeed(speed) {
      audio.playbackRate = speed;
    },
    stop: async () => stopPlayback(),
  };
}

import type { AudioRecorder, RecordingProgress, Unsubscribe } from '../../../src/services/types';

const PROGRESS_INTERVAL_MS = 100;

function reportProgress(
  stream: MediaStream,
  onProgress: (progress: RecordingProgress) => void,
): Unsubscribe {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const startedAtMs = Date.now();

  const timer = window.setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const peak = Math.min(1, Math.max(...samples.map(Math.abs)));
    onProgress({ durationMs: Date.now() - startedAtMs, level: Math.sqrt(peak) });
  }, PROGRESS_INTERVAL_MS);

  return () => {
    window.clearInterval(timer);
    audioContext.close();
  };
}

/** Returns a function that stops the recording and resolves to its content. */
async function startRecording(onProgress: (progress: RecordingProgress) => void) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const mediaRecorder = new MediaRecorder(stream);
  const content = new Promise<Blob>((resolve) => {
    mediaRecorder.ondataavailable = (event) => resolve(event.data);
  });
  mediaRecorder.start();
  const stopProgress = reportProgress(stream, onProgress);

  return () => {
    stopProgress();
    mediaRecorder.stop();
    stream.getTracks().forEach((track) => track.stop());
    return content;
  };
}

export function createBrowserAudioRecorder(): AudioRecorder {
  let stopRecording: (() => Promise<Blob>) | null = null;

  return {
    async start(onProgress) {
      stopRecording = await startRecording(onProgress);
    },
    async stop() {
      if (stopRecording === null) {
        throw new Error('AudioRecorder has no recording in progress');
      }
      const blob = await stopRecording();
      stopRecording = null;
      return {
        uri: URL.createObjectURL(blob),
        content: await blob.arrayBuffer(),
        contentType: blob.type,
      };
    },
  };
}

import type { AudioRecorder, RecordingProgress } from '../../src/services/types';

interface RecordingListeners {
  onProgress(progress: RecordingProgress): void;
  onInterruption(): void;
}

export interface FakeAudioRecorder extends AudioRecorder {
  isRecording(): boolean;
  emitProgress(progress: RecordingProgress): void;
  emitInterruption(): void;
}

export function createFakeAudioRecorder(): FakeAudioRecorder {
  let listeners: RecordingListeners | null = null;
  return {
    async start(onProgress, onInterruption) {
      listeners = { onProgress, onInterruption };
    },
    async stop() {
      if (listeners === null) {
        throw new Error('AudioRecorder has no recording in progress');
      }
      listeners = null;
      return {
        uri: 'file:///recording.m4a',
        content: new ArrayBuffer(16),
        contentType: 'audio/mp4',
      };
    },
    isRecording: () => listeners !== null,
    emitProgress: (progress) => listeners?.onProgress(progress),
    emitInterruption: () => listeners?.onInterruption(),
  };
}

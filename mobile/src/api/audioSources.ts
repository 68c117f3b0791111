import type { AudioCache } from '../services/types';
import {
  fetchGreetingAudio,
  fetchPreviewAudio,
  fetchSystemGreetingAudio,
  getGreetingFileName,
  type Greeting,
  type GreetingText,
  type SystemGreeting,
} from './greetings';
import { fetchMessageAudio, getAudioFileName, type Message } from './messages';

const PREVIEW_FILE_NAME = 'greeting-preview.wav';

export interface AudioSource {
  /** Sources with equal keys have the same content. */
  key: string;
  /** Absent when the duration is unknown before the download. */
  durationMs?: number;
  /** Resolves to a local file, because the iOS player cannot send an `Authorization` header. */
  loadUri(audioCache: AudioCache): Promise<string>;
}

function createCachedSource(
  fileName: string,
  durationSeconds: number,
  fetchContent: () => Promise<ArrayBuffer>,
): Required<AudioSource> {
  return {
    key: fileName,
    durationMs: durationSeconds * 1000,
    loadUri: async (audioCache) =>
      (await audioCache.findFile(fileName)) ?? audioCache.saveFile(fileName, await fetchContent()),
  };
}

export function createMessageSource(message: Message) {
  return createCachedSource(getAudioFileName(message.id), message.duration_s, () =>
    fetchMessageAudio(message.id),
  );
}

export function createGreetingSource(greeting: Greeting | SystemGreeting) {
  return createCachedSource(getGreetingFileName(greeting), greeting.duration_s, () =>
    'id' in greeting ? fetchGreetingAudio(greeting.id) : fetchSystemGreetingAudio(),
  );
}

/** Each preview overwrites the previous one, so unsaved texts do not accumulate on disk. */
export function createPreviewSource(text: GreetingText): AudioSource {
  return {
    key: `${text.language}:${text.tts_text}`,
    loadUri: async (audioCache) =>
      audioCache.saveFile(PREVIEW_FILE_NAME, await fetchPreviewAudio(text)),
  };
}

export function createFileSource(uri: string): AudioSource {
  return { key: uri, loadUri: async () => uri };
}

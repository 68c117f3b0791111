import { exists, moveFile, readDir, touch, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

import type { AudioCache } from '../types';
import {
  AUDIO_CACHE_DIRECTORY,
  RECORDING_DIRECTORY,
  SHARED_AUDIO_DIRECTORY,
  createPrivateDirectory,
  removePathIfExists,
  sanitizeFileName,
} from './fileSystem';
import { createTaskQueue } from './taskQueue';

/** About seven hours of messages at 32 kbit/s. */
const DEFAULT_MAX_SIZE_BYTES = 100_000_000;
const PARTIAL_FILE_PATH = `${AUDIO_CACHE_DIRECTORY}/download.partial`;

function getCachePath(fileName: string): string {
  return `${AUDIO_CACHE_DIRECTORY}/${sanitizeFileName(fileName)}`;
}

async function evictLeastRecentlyUsed(targetSizeBytes: number): Promise<void> {
  const files = await readDir(AUDIO_CACHE_DIRECTORY);
  files.sort((left, right) => Number(right.mtime) - Number(left.mtime));

  let cumulativeSizeBytes = 0;
  for (const file of files) {
    cumulativeSizeBytes += file.size;
    if (cumulativeSizeBytes > targetSizeBytes) {
      await unlink(file.path);
    }
  }
}

export async function removeAllAudio(): Promise<void> {
  const directories = [AUDIO_CACHE_DIRECTORY, RECORDING_DIRECTORY, SHARED_AUDIO_DIRECTORY];
  await Promise.all(directories.map(removePathIfExists));
}

export function createAudioCache(maxSizeBytes = DEFAULT_MAX_SIZE_BYTES): AudioCache {
  const enqueueTask = createTaskQueue();

  return {
    listFiles: () =>
      enqueueTask(async () => {
        await createPrivateDirectory(AUDIO_CACHE_DIRECTORY);
        return (await readDir(AUDIO_CACHE_DIRECTORY)).map(({ name }) => name);
      }),

    findFile: (fileName) =>
      enqueueTask(async () => {
        const path = getCachePath(fileName);
        if (!(await exists(path))) {
          return null;
        }
        // Eviction orders files by modification time.
        await touch(path, new Date());
        return `file://${path}`;
      }),

    saveFile: (fileName, content) =>
      enqueueTask(async () => {
        const path = getCachePath(fileName);
        await createPrivateDirectory(AUDIO_CACHE_DIRECTORY);
        await evictLeastRecentlyUsed(maxSizeBytes - content.byteLength);
        // The rename is atomic, so an interrupted write never leaves a truncated file at `path`.
        await writeFile(PARTIAL_FILE_PATH, fromByteArray(new Uint8Array(content)), 'base64');
        // On iOS, moveFile rejects when the destination exists.
        await removePathIfExists(path);
        await moveFile(PARTIAL_FILE_PATH, path);
        return `file://${path}`;
      }),

    removeFile: (fileName) =>
      enqueueTask(async () => {
        await removePathIfExists(getCachePath(fileName));
        // The last shared file may be a copy of this one.
        await removePathIfExists(SHARED_AUDIO_DIRECTORY);
      }),

    clear: () => enqueueTask(removeAllAudio),
  };
}

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

// Offline data stays out of the caches directory, which the system may purge at any time.
export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;
export const AUDIO_CACHE_DIRECTORY = `${DocumentDirectoryPath}/audio`;
export const RECORDING_DIRECTORY = `${CachesDirectoryPath}/recording`;
// On Android, react-native-share's FileProvider exposes only the caches directory.
export const SHARED_AUDIO_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** Excludes the directory from iOS backups. The Android manifest disables backups altogether. */
export function createPrivateDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** Removes a file, or a directory with its contents. */
export async function removePathIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Replaces path separators and every character that would need escaping in a URI. */
export function sanitizeFileName(fileName: string): string {
  return fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-');
}

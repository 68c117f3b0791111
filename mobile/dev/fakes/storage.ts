import type { AudioCache, OfflineCache, TokenStorage } from '../../src/services/types';

export const ACCESS_TOKEN_KEY = 'dev.accessToken';

export function createFakeOfflineCache(): OfflineCache {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

export function createFakeTokenStorage(storage: OfflineCache): TokenStorage {
  return {
    loadToken: async () => storage.getItem(ACCESS_TOKEN_KEY),
    saveToken: async (accessToken) => storage.setItem(ACCESS_TOKEN_KEY, accessToken),
    removeToken: async () => storage.removeItem(ACCESS_TOKEN_KEY),
  };
}

export function createFakeAudioCache(): AudioCache & { files: Map<string, ArrayBuffer> } {
  const files = new Map<string, ArrayBuffer>();
  const getUri = (fileName: string) => `file:///cache/${fileName}`;
  return {
    files,
    listFiles: async () => [...files.keys()],
    findFile: async (fileName) => (files.has(fileName) ? getUri(fileName) : null),
    async saveFile(fileName, content) {
      files.set(fileName, content);
      return getUri(fileName);
    },
    async removeFile(fileName) {
      files.delete(fileName);
    },
    clear: async () => files.clear(),
  };
}

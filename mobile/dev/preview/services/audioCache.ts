import type { AudioCache } from '../../../src/services/types';

const CACHE_NAME = 'audio';

export function createBrowserAudioCache(): AudioCache {
  return {
    async listFiles() {
      const cache = await caches.open(CACHE_NAME);
      return (await cache.keys()).map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
    },
    async findFile(fileName) {
      const response = await caches.match(fileName, { cacheName: CACHE_NAME });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async saveFile(fileName, content) {
      const cache = await caches.open(CACHE_NAME);
      await cache.put(fileName, new Response(content));
      return URL.createObjectURL(new Blob([content]));
    },
    async removeFile(fileName) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(fileName);
    },
    async clear() {
      await caches.delete(CACHE_NAME);
    },
  };
}

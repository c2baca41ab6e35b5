import type { ImageStore } from '../adapters';

const IMAGE_CACHE_NAME = 'wayword-trip-images';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Cache Storage exists only in secure contexts (https and localhost); elsewhere calls reject. */
export function createImageStore(): ImageStore {
  return {
    async download(url) {
      const cache = await caches.open(IMAGE_CACHE_NAME);
      if (!(await cache.match(url, { ignoreVary: true }))) {
        await cache.add(new Request(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) }));
      }
      const response = await cache.match(url, { ignoreVary: true });
      return (await response?.blob())?.size ?? 0;
    },
    // The service worker answers the request from the cache.
    resolveUri: (url) => url,
    async removeAllExcept(urls) {
      const cache = await caches.open(IMAGE_CACHE_NAME);
      const retainedUrls = new Set(urls);
      for (const request of await cache.keys()) {
        if (!retainedUrls.has(request.url)) await cache.delete(request, { ignoreVary: true });
      }
    },
  };
}

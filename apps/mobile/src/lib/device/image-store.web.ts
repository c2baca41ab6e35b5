import type { ImageStore } from '../adapters';

const IMAGE_CACHE_NAME = 'wayword-trip-images';
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Reads the body only if a proxy has dropped the header. */
async function getByteSize(response: Response): Promise<number> {
  return Number(response.headers.get('content-length')) || (await response.blob()).size;
}

/** Cache Storage exists only in secure contexts (https and localhost); elsewhere calls reject. */
export function createImageStore(): ImageStore {
  let openedCache: Cache | undefined;
  const openCache = async (): Promise<Cache> =>
    (openedCache ??= await caches.open(IMAGE_CACHE_NAME));

  return {
    async download(url) {
      const cache = await openCache();
      const findResponse = (): Promise<Response | undefined> =>
        cache.match(url, { ignoreVary: true });
      let response = await findResponse();
      if (!response) {
        await cache.add(new Request(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) }));
        response = await findResponse();
      }
      return response ? getByteSize(response) : 0;
    },
    // The service worker answers the request from the cache.
    resolveUri: (url) => url,
    async removeAllExcept(urls) {
      const cache = await openCache();
      const retainedUrls = new Set(urls);
      for (const request of await cache.keys()) {
        if (!retainedUrls.has(request.url)) await cache.delete(request, { ignoreVary: true });
      }
    },
  };
}

import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoFiles } from '../adapters';

export function createPhotoFiles(): PhotoFiles {
  const store = createStore('wayword-queued-photos', 'values');
  const objectUrls = new Map<string, string>();

  async function readBlob(photoId: string): Promise<Blob | undefined> {
    const bytes = await get<ArrayBuffer>(photoId, store);
    return bytes && new Blob([bytes], { type: 'image/jpeg' });
  }

  return {
    async save(photoId, sourceUri) {
      const response = await fetch(sourceUri);
      // Safari's private mode cannot store a Blob in IndexedDB.
      await set(photoId, await response.arrayBuffer(), store);
    },
    read: readBlob,
    async findUri(photoId) {
      const blob = await readBlob(photoId);
      if (blob && !objectUrls.has(photoId)) objectUrls.set(photoId, URL.createObjectURL(blob));
      return objectUrls.get(photoId);
    },
    async remove(photoId) {
      await del(photoId, store);
      const objectUrl = objectUrls.get(photoId);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(photoId);
    },
  };
}

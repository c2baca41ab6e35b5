import type { Adapters, AsyncStorage } from '@/lib/adapters';

type StorageAdapters = Pick<
  Adapters,
  'keyValueStorage' | 'cacheStorage' | 'secureStorage' | 'photoFiles' | 'imageStore'
>;

export type DeviceDisk = ReturnType<typeof createDeviceDisk>;

/** Everything that outlives the app's process. */
export function createDeviceDisk() {
  return {
    values: new Map<string, string>(),
    cache: new Map<string, string>(),
    secrets: new Map<string, string>(),
    photos: new Map<string, Blob>(),
    images: new Set<string>(),
    /** The size that every downloaded image reports. */
    imageBytes: 1000,
    changeListeners: new Set<{ owner: object; listener: (key: string) => void }>(),
  };
}

/** Opens `disk` for one process. After `detach`, the process writes to a private copy. */
export function openDisk(disk: DeviceDisk): StorageAdapters & { detach(): void } {
  let current = disk;
  const owner = {};

  function openMap(name: 'cache' | 'secrets'): AsyncStorage {
    return {
      get: async (key) => current[name].get(key),
      set: async (key, value) => void current[name].set(key, value),
      remove: async (key) => void current[name].delete(key),
    };
  }

  function notifyOtherProcesses(key: string) {
    for (const entry of current.changeListeners) {
      if (entry.owner === owner) continue;
      void Promise.resolve().then(() => disk.changeListeners.has(entry) && entry.listener(key));
    }
  }

  return {
    detach() {
      current = {
        ...createDeviceDisk(),
        values: new Map(disk.values),
        secrets: new Map(disk.secrets),
      };
    },
    keyValueStorage: {
      get: (key) => current.values.get(key),
      set(key, value) {
        if (current.values.get(key) === value) return;
        current.values.set(key, value);
        notifyOtherProcesses(key);
      },
      remove(key) {
        if (current.values.delete(key)) notifyOtherProcesses(key);
      },
      listKeys: () => [...current.values.keys()],
      onExternalChange(listener) {
        const entry = { owner, listener };
        disk.changeListeners.add(entry);
        return () => void disk.changeListeners.delete(entry);
      },
    },
    cacheStorage: openMap('cache'),
    secureStorage: openMap('secrets'),
    photoFiles: {
      save: async (photoId, sourceUri) => void current.photos.set(photoId, new Blob([sourceUri])),
      read: async (photoId) => current.photos.get(photoId),
      findUri: async (photoId) =>
        current.photos.has(photoId) ? `file:///photos/${photoId}.jpg` : undefined,
      remove: async (photoId) => void current.photos.delete(photoId),
    },
    imageStore: {
      async download(url) {
        current.images.add(url);
        return current.imageBytes;
      },
      resolveUri: (url) => url,
      async removeAllExcept(urls) {
        current.images = new Set(urls.filter((url) => current.images.has(url)));
      },
    },
  };
}

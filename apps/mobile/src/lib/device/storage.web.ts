import { createStore, del, get, set } from 'idb-keyval';

import type { AsyncStorage, KeyValueStorage } from '../adapters';

function openDatabase(name: string): AsyncStorage {
  const store = createStore(name, 'values');
  return {
    get: (key) => get<string>(key, store),
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
  };
}

export function createKeyValueStorage(): KeyValueStorage {
  return {
    get: (key) => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    remove: (key) => localStorage.removeItem(key),
    listKeys: () => Object.keys(localStorage),
    onExternalChange(listener) {
      const handleEvent = ({ key }: StorageEvent): void => {
        if (key !== null) listener(key);
      };
      window.addEventListener('storage', handleEvent);
      return () => window.removeEventListener('storage', handleEvent);
    },
  };
}

export function createCacheStorage(): AsyncStorage {
  return openDatabase('wayword-cache');
}

/**
 * Browsers have no keychain. Tokens go to IndexedDB rather than localStorage, where a tab that
 * acquires the refresh lock can still read the value from before another tab's write.
 */
export function createSecureStorage(): AsyncStorage {
  return openDatabase('wayword-session');
}

import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { AsyncStorage, KeyValueStorage } from '../adapters';

/** The path is explicit because the share extension's app group changes MMKV's default. */
function openDatabase(id: string): MMKV {
  const directory = new Directory(Paths.document, 'mmkv');
  directory.create({ idempotent: true });
  return createMMKV({ id, path: decodeURIComponent(new URL(directory.uri).pathname) });
}

export function createKeyValueStorage(): KeyValueStorage {
  const database = openDatabase('wayword');
  return {
    get: (key) => database.getString(key),
    set: (key, value) => database.set(key, value),
    remove: (key) => void database.remove(key),
    listKeys: () => database.getAllKeys(),
  };
}

export function createCacheStorage(): AsyncStorage {
  const database = openDatabase('wayword-cache');
  return {
    get: async (key) => database.getString(key),
    set: async (key, value) => database.set(key, value),
    remove: async (key) => {
      database.remove(key);
      database.trim();
    },
  };
}

export function createSecureStorage(): AsyncStorage {
  // A refresh token rotates, so a backup restored on a second phone must not contain it.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: async (key) => (await SecureStore.getItemAsync(key, options)) ?? undefined,
    set: (key, value) => SecureStore.setItemAsync(key, value, options),
    remove: (key) => SecureStore.deleteItemAsync(key, options),
  };
}

import { createMigrate, createTransform, type PersistConfig } from 'redux-persist';

import type { AsyncStorage } from '../adapters';
import { limitQueryCache } from '../queries/limit-query-cache';
import { queryApi } from '../queries/query-api';
import type { RootState } from './root-reducer';
import { serializeCache } from './serialize-cache';

/** Increment when a cached shape changes, and add a migration under the new number. */
const CACHE_VERSION = 1;
const migrateCache = createMigrate({});

export const cachedSliceNames = ['replica', 'offlineCopies', queryApi.reducerPath] as const;

/** Long, because `startCheckpoints` decides when to write. redux-persist's timer is a fallback. */
const WRITE_THROTTLE_MS = 120_000;

export function createCacheConfig(
  storage: AsyncStorage,
  accountId: string | null,
  waitForPressEnd?: () => Promise<void>,
): PersistConfig<RootState> & { deserialize: boolean } {
  return {
    key: 'cache',
    version: CACHE_VERSION,
    whitelist: [...cachedSliceNames],
    throttle: WRITE_THROTTLE_MS,
    // With a timeout, a slow load would be overwritten by the empty initial state.
    timeout: 0,
    // The default serializes each slice and then the whole again.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async (key: string) => JSON.parse((await storage.get(key)) ?? 'null') as unknown,
      async setItem(key: string, state: Record<string, object>) {
        // A write of several megabytes would block the thread that must paint the tap's result.
        await waitForPressEnd?.();
        await storage.set(key, serializeCache(state));
      },
      removeItem: (key: string) => storage.remove(key),
    },
    transforms: [createTransform(limitQueryCache, null, { whitelist: [queryApi.reducerPath] })],
    async migrate(storedState, version) {
      if (!storedState || storedState._persist.version > version) return undefined;
      const state = await migrateCache(storedState, version);
      const { replica } = state as Partial<RootState>;
      return replica?.accountId === accountId ? state : undefined;
    },
  };
}

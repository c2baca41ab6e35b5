import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Adapters, Unsubscribe } from '../adapters';
import type { CallApi } from '../api/operation-types';
import { queryApi, type QueryExtra } from '../queries/query-api';
import { accountSwitched } from '../session/session-slice';
import { readStoredAccount } from '../session/stored-account';
import { createCacheConfig } from './cache-persistence';
import { rootReducer, type RootState } from './root-reducer';

export type AppStore = Store<RootState>;

type PersistedStore = {
  store: AppStore;
  /** Resolves once the stored cache is in the store. */
  cacheLoaded: Promise<void>;
  /** Writes the cache now. Rejects when the write fails. */
  flushCache(): Promise<void>;
};

export function createAppStore(adapters: Adapters, callApi: CallApi): PersistedStore {
  const { keyValueStorage, cacheStorage } = adapters;
  const account = readStoredAccount(keyValueStorage);

  // redux-persist's own flush resolves even when the write failed.
  let lastWrite = Promise.resolve();
  const config = createCacheConfig(
    { ...cacheStorage, set: (key, value) => (lastWrite = cacheStorage.set(key, value)) },
    account?.id ?? null,
    adapters.waitForPressEnd,
  );

  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { callApi } satisfies QueryExtra },
        // Both checks walk every cached item on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queryApi.middleware),
    // The default waits for an animation frame, which a hidden browser tab never gets.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(accountSwitched(account));

  const persistor = persistStore(store);
  return {
    store,
    cacheLoaded: new Promise((resolve) => {
      persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
    }),
    async flushCache() {
      await persistor.flush();
      await lastWrite;
    },
  };
}

/** Calls `listener` whenever the value that `select` returns changes. */
export function observeStore(
  store: AppStore,
  select: (state: RootState) => unknown,
  listener: () => void,
): Unsubscribe {
  let lastValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === lastValue) return;
    lastValue = value;
    listener();
  });
}

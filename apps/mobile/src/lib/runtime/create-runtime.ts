import type { Adapters, Unsubscribe } from '../adapters';
import { createApiClient } from '../api/api-client';
import { createTransport } from '../api/transport';
import { healthChecked, selectIsOnline } from '../connectivity/connectivity-slice';
import { createHealthCheck } from '../connectivity/health-check';
import { createServerClock } from '../connectivity/server-clock';
import { removeOfflineImages } from '../offline-copies/offline-copies';
import { loadPreferences } from '../preferences/preference-actions';
import { loadAccount, replaceAccount } from '../session/current-account';
import { selectAccountId } from '../session/session-slice';
import { createTokenStore } from '../session/token-store';
import { ACCOUNT_KEY } from '../storage/record-storage';
import { createAppStore, observeStore } from '../store/app-store';
import { startAccountSync } from './account-sync';
import { bindActions, type Actions } from './actions';
import type { Services } from './services';

/** The app's data layer. It imports nothing from React Native. */
export interface Runtime {
  services: Services;
  actions: Actions;
  /** Loads the stored state and starts the background work. Resolves to its stop function. */
  start(): Promise<Unsubscribe>;
}

function startBackgroundWork(services: Services): Unsubscribe {
  const { adapters, healthCheck, store } = services;
  let stopAccountSync: Unsubscribe | undefined;

  function restartAccountSync(): void {
    const accountId = selectAccountId(store.getState());
    stopAccountSync?.();
    stopAccountSync = accountId ? startAccountSync(services, accountId) : undefined;
    loadPreferences(services);
  }

  function handleAccountSwitch(): void {
    restartAccountSync();
    // If either fails, the old data stays stored but is never shown to another account.
    void Promise.allSettled([services.flushCache(), removeOfflineImages(services)]);
  }

  loadAccount(services);
  const subscriptions = [
    healthCheck.startPolling(),
    observeStore(store, selectAccountId, handleAccountSwitch),
    adapters.onNetworkChange(() => void healthCheck.run()),
    adapters.onForegroundChange((isForeground) => {
      if (isForeground) void healthCheck.run();
    }),
    adapters.keyValueStorage.onExternalChange?.((key) => {
      if (key === ACCOUNT_KEY) loadAccount(services);
    }),
  ];
  restartAccountSync();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe?.();
    stopAccountSync?.();
  };
}

export function createRuntime(adapters: Adapters): Runtime {
  const sendRequest = createTransport(adapters);
  const serverClock = createServerClock(adapters);
  const healthCheck = createHealthCheck(adapters, serverClock, (isReachable) => {
    store.dispatch(healthChecked(isReachable));
  });
  // Pending ops, drafts and photos stay stored until the same account signs in again.
  const tokenStore = createTokenStore(adapters, sendRequest, (accountId) =>
    replaceAccount(services, accountId, null),
  );
  const callApi = createApiClient({
    sendRequest,
    tokenStore,
    getAccountId: (): string | undefined => selectAccountId(store.getState()),
    onRequestEnd(hasReachedServer) {
      if (hasReachedServer !== selectIsOnline(store.getState())) void healthCheck.run();
    },
  });
  const { store, cacheLoaded, flushCache } = createAppStore(adapters, callApi);
  const services: Services = {
    adapters,
    store,
    callApi,
    tokenStore,
    serverClock,
    healthCheck,
    flushCache,
  };

  return {
    services,
    actions: bindActions(services),
    start: () => cacheLoaded.then(() => startBackgroundWork(services)),
  };
}

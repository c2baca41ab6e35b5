import type { Adapters } from '../adapters';
import type { CallApi } from '../api/operation-types';
import type { HealthCheck } from '../connectivity/health-check';
import type { ServerClock } from '../connectivity/server-clock';
import type { TokenStore } from '../session/token-store';
import type { AppStore } from '../store/app-store';

/** The first parameter of every action and background task. */
export interface Services {
  adapters: Adapters;
  store: AppStore;
  callApi: CallApi;
  tokenStore: TokenStore;
  serverClock: ServerClock;
  healthCheck: HealthCheck;
  flushCache(): Promise<void>;
}

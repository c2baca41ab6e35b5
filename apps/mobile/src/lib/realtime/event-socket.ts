import { realtimeEventSchema, type RealtimeEvent } from '@wayword/contract/event';

import type { Socket, Unsubscribe } from '../adapters';
import { REQUEST_TIMEOUT_MS } from '../api/transport';
import { getBackoffMs } from '../connectivity/backoff';
import { selectIsOnline } from '../connectivity/connectivity-slice';
import { createRestartableTimer } from '../connectivity/restartable-timer';
import type { Services } from '../runtime/services';
import { refreshAccount } from '../session/current-account';
import { observeStore } from '../store/app-store';

const MAX_RECONNECT_DELAY_MS = 60_000;

type EventHandlers = {
  onEvent(event: RealtimeEvent): void;
  /** A connection ended before `ready`, as on a network that blocks WebSockets. */
  onConnectFailure(): void;
};

type Connection = { socket?: Socket; isReady: boolean };

/** Returns undefined for anything else, such as an event type from a later server release. */
export function parseEvent(text: string): RealtimeEvent | undefined {
  try {
    return realtimeEventSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Keeps one authenticated socket open while the server is reachable. */
export function startEventSocket(
  services: Services,
  accountId: string,
  { onEvent, onConnectFailure }: EventHandlers,
): Unsubscribe {
  const { adapters, store, tokenStore } = services;
  const url = `${adapters.apiUrl.replace(/^http/, 'ws')}/events`;
  const reconnectTimer = createRestartableTimer(adapters.clock, () => void openConnection());
  const handshakeTimer = createRestartableTimer(adapters.clock, () => handleClose(current));
  // Between 0.5 and 1 by account, so that clients do not all return at once after a restart.
  const jitter = 0.5 + parseInt(accountId.slice(-2), 16) / 512;
  let current: Connection | undefined;
  let failureCount = 0;

  function closeConnection(): void {
    const socket = current?.socket;
    current = undefined;
    reconnectTimer.cancel();
    handshakeTimer.cancel();
    socket?.close();
  }

  function handleClose(connection: Connection | undefined): void {
    if (!connection || connection !== current) return;
    closeConnection();
    failureCount += 1;
    reconnectTimer.restart(getBackoffMs(failureCount, MAX_RECONNECT_DELAY_MS) * jitter);
    if (!connection.isReady) onConnectFailure();
  }

  function handleMessage(connection: Connection, text: string): void {
    const event = parseEvent(text);
    if (!event || connection !== current) return;
    if (event.type === 'ready') {
      connection.isReady = true;
      failureCount = 0;
      handshakeTimer.cancel();
    }
    onEvent(event);
  }

  async function openConnection(): Promise<void> {
    closeConnection();
    if (!selectIsOnline(store.getState())) return;
    const connection: Connection = { isReady: false };
    current = connection;
    try {
      // This request also refreshes an expired access token, which the socket cannot do.
      await refreshAccount(services);
      const token = await tokenStore.getAccessToken(accountId);
      if (connection !== current) return;
      handshakeTimer.restart(REQUEST_TIMEOUT_MS);
      connection.socket = adapters.openSocket(url, {
        onOpen: () => connection.socket?.send(JSON.stringify({ token })),
        onMessage: (text) => handleMessage(connection, text),
        onClose: () => handleClose(connection),
      });
    } catch {
      handleClose(connection);
    }
  }

  const subscriptions = [
    observeStore(store, selectIsOnline, openConnection),
    // The system can drop a suspended app's socket without a close event.
    adapters.onForegroundChange((isForeground) => isForeground && void openConnection()),
  ];
  void openConnection();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    closeConnection();
  };
}

import { once } from 'node:events';

import { realtimeEventSchema, type RealtimeEvent } from '@wayword/contract/event';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 15_000;

/** Connects to /events without authenticating. */
export async function connectEventSocket(serverUrl: string) {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
  const events: RealtimeEvent[] = [];
  socket.on('message', (data) => events.push(realtimeEventSchema.parse(JSON.parse(String(data)))));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    /** The received events that `waitForEvent` has not yet returned. */
    events,
    closeCode,
    /** Removes and returns the oldest event of `type`, waiting for one if necessary. */
    async waitForEvent(type: RealtimeEvent['type']) {
      const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
      while (!events.some((event) => event.type === type)) {
        await once(socket, 'message', { signal }).catch(() => {
          throw new Error(`No ${type} event arrived. Received: ${JSON.stringify(events)}`);
        });
      }
      const index = events.findIndex((event) => event.type === type);
      return events.splice(index, 1)[0]!;
    },
    close: () => socket.close(),
  };
}

/** Connects to /events, authenticates and waits for `ready`. */
export async function openEventSocket(serverUrl: string, accessToken: string) {
  const connection = await connectEventSocket(serverUrl);
  connection.socket.send(JSON.stringify({ token: accessToken }));
  await connection.waitForEvent('ready');
  return connection;
}

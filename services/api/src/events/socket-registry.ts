import { socketCloseCodes, type RealtimeEvent } from '@wayword/contract/event';
import type { WebSocket } from '@fastify/websocket';

import type { Broadcast } from './broadcast';

export const MAX_SOCKETS_PER_USER = 20;
const MAX_BUFFERED_BYTES = 256 * 1024;

export interface Subscriber {
  userId: string;
  sessionId: string;
  socket: WebSocket;
}

/** The authenticated sockets of this process. */
export interface SocketRegistry {
  /** Adds `subscriber` until its socket closes. Past the limit, the user's oldest is closed. */
  add(subscriber: Subscriber): void;
  deliver(broadcast: Broadcast): void;
  listSubscribers(): Subscriber[];
}

/** Disconnects a client that has stopped reading instead of buffering for it without bound. */
export function sendEvent(socket: WebSocket, event: RealtimeEvent): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

export function createSocketRegistry(): SocketRegistry {
  const subscribersByUserId = new Map<string, Set<Subscriber>>();

  function removeSubscriber(subscriber: Subscriber): void {
    const subscribers = subscribersByUserId.get(subscriber.userId);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) subscribersByUserId.delete(subscriber.userId);
  }

  function getSubscribers(userId: string): Subscriber[] {
    return [...(subscribersByUserId.get(userId) ?? [])];
  }

  return {
    add(subscriber) {
      const subscribers = subscribersByUserId.get(subscriber.userId) ?? new Set();
      subscribersByUserId.set(subscriber.userId, subscribers.add(subscriber));
      subscriber.socket.once('close', () => removeSubscriber(subscriber));

      const [oldest] = subscribers;
      if (oldest && subscribers.size > MAX_SOCKETS_PER_USER) {
        removeSubscriber(oldest);
        oldest.socket.close(socketCloseCodes.limitExceeded);
      }
    },
    deliver(broadcast) {
      if (broadcast.kind === 'event') {
        for (const { socket } of broadcast.userIds.flatMap(getSubscribers)) {
          sendEvent(socket, broadcast.event);
        }
        return;
      }
      for (const { socket, sessionId } of getSubscribers(broadcast.userId)) {
        if (broadcast.sessionId === undefined || broadcast.sessionId === sessionId) {
          socket.close(socketCloseCodes.unauthenticated);
        }
      }
    },
    listSubscribers: () => [...subscribersByUserId.keys()].flatMap(getSubscribers),
  };
}

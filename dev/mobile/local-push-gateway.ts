import type { RealtimeEvent } from '@wayword/contract/event';

import type { Adapters, PushMessage } from '@/lib/adapters';
import { parseEvent } from '@/lib/realtime/event-socket';
import { readStoredAccount } from '@/lib/session/stored-account';

const EDIT_BURST_MS = 60_000;

function toPushMessage(
  event: RealtimeEvent,
  accountId: string | undefined,
): PushMessage | undefined {
  switch (event.type) {
    case 'answer.created':
      return { text: 'Your ask has a new answer.', path: `/posts/${event.postId}` };
    case 'follower.added':
      return { text: 'You have a new follower.', path: `/users/${event.userId}` };
    case 'trip.invited':
      return { text: 'You’re invited to a trip.', path: '/notifications' };
    case 'trip.item.changed':
      if (event.actorId === null || event.actorId === accountId) return undefined;
      return { text: 'Someone changed your trip.', path: `/trips/${event.tripId}` };
    default:
      return undefined;
  }
}

/** Adds a push gateway that turns the events on the app's own socket into messages. */
export function addLocalPushGateway(adapters: Adapters): Adapters {
  const listeners = new Set<(message: PushMessage) => void>();
  const lastEditTimes = new Map<string, number>();
  let isRegistered = false;

  /** Records an edit of `tripId`, and returns whether it closely follows the previous one. */
  function continuesEditBurst(tripId: string): boolean {
    const now = adapters.clock.getTime();
    const lastEditTime = lastEditTimes.get(tripId) ?? 0;
    lastEditTimes.set(tripId, now);
    return now - lastEditTime < EDIT_BURST_MS;
  }

  function forwardEvent(text: string): void {
    const event = isRegistered ? parseEvent(text) : undefined;
    const message = event && toPushMessage(event, readStoredAccount(adapters.keyValueStorage)?.id);
    if (!message) return;
    if (event.type === 'trip.item.changed' && continuesEditBurst(event.tripId)) return;
    for (const listener of listeners) listener(message);
  }

  return {
    ...adapters,
    openSocket: (url, handlers) =>
      adapters.openSocket(url, {
        ...handlers,
        onMessage(text) {
          handlers.onMessage(text);
          forwardEvent(text);
        },
      }),
    pushGateway: {
      async register() {
        isRegistered = true;
      },
      onMessage(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      async unregister() {
        isRegistered = false;
      },
    },
  };
}

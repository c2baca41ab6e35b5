import { socketCloseCodes } from '@wayword/contract/event';

import type { Context } from '../domain/context';
import { listenToChannel, type ChannelListener } from '../postgres/channel';
import type { Queryable } from '../postgres/database';
import { findEndedSessionIds } from '../postgres/sessions';
import type { Broadcast } from './broadcast';
import { sendEvent, type SocketRegistry, type Subscriber } from './socket-registry';

/**
 * For `subscribers` that may have missed broadcasts: closes those whose session has ended, and
 * sends `ready` to the others, on which the app refetches.
 */
export async function synchronizeSubscribers(
  database: Queryable,
  subscribers: Subscriber[],
): Promise<void> {
  const sessionIds = subscribers.map(({ sessionId }) => sessionId);
  const endedSessionIds = await findEndedSessionIds(database, sessionIds);
  for (const { socket, sessionId } of subscribers) {
    if (endedSessionIds.has(sessionId)) socket.close(socketCloseCodes.unauthenticated);
    else sendEvent(socket, { type: 'ready' });
  }
}

/** Delivers the broadcasts of every process to the sockets in `registry`. */
export function startEventListener(
  { settings, logger, database }: Context,
  registry: SocketRegistry,
): Promise<ChannelListener> {
  return listenToChannel(settings.databaseUrl, logger, {
    onPayload: (payload) => registry.deliver(JSON.parse(payload) as Broadcast),
    onReconnect: () => synchronizeSubscribers(database, registry.listSubscribers()),
  });
}

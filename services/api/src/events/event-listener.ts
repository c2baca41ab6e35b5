import { socketCloseCodes } from '@wayword/contract/event';

import type { Context } from '../domain/context';
import { findEndedSessionIds } from '../postgres/auth/sessions';
import { listenToChannel, type ChannelListener } from '../postgres/channel';
import type { Queryable } from '../postgres/database';
import type { Broadcast } from './broadcast';
import { sendEvent, type SocketRegistry, type Subscriber } from './socket-registry';

const SESSION_CHECK_INTERVAL_MS = 60_000;

/** Closes the sockets whose session has ended, and returns the other `subscribers`. */
async function closeEndedSessions(
  database: Queryable,
  subscribers: Subscriber[],
): Promise<Subscriber[]> {
  const sessionIds = subscribers.map(({ sessionId }) => sessionId);
  const endedSessionIds = await findEndedSessionIds(database, sessionIds);
  for (const { socket, sessionId } of subscribers) {
    if (endedSessionIds.has(sessionId)) socket.close(socketCloseCodes.unauthenticated);
  }
  return subscribers.filter(({ sessionId }) => !endedSessionIds.has(sessionId));
}

/** Sends `ready`, on which the app refetches, to `subscribers` that may have missed broadcasts. */
export async function synchronizeSubscribers(
  database: Queryable,
  subscribers: Subscriber[],
): Promise<void> {
  const activeSubscribers = await closeEndedSessions(database, subscribers);
  for (const { socket } of activeSubscribers) sendEvent(socket, { type: 'ready' });
}

/** Delivers the broadcasts of every process to the sockets in `registry`. */
export async function startEventListener(
  { settings, logger, database }: Context,
  registry: SocketRegistry,
): Promise<ChannelListener> {
  const listener = await listenToChannel(settings.databaseUrl, logger, {
    onPayload: (payload) => registry.deliver(JSON.parse(payload) as Broadcast),
    onReconnect: () => synchronizeSubscribers(database, registry.listSubscribers()),
  });
  // A process can be killed between committing a sign-out and broadcasting it.
  const sessionCheck = setInterval(() => {
    closeEndedSessions(database, registry.listSubscribers()).catch((error: unknown) =>
      logger.warn({ err: error }, 'Failed to check the sessions of open sockets'),
    );
  }, SESSION_CHECK_INTERVAL_MS);
  return {
    stop() {
      clearInterval(sessionCheck);
      return listener.stop();
    },
  };
}

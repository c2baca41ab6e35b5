import type { RealtimeEvent } from '@wayword/contract/event';
import type { Logger } from 'pino';

import { notifyChannel } from '../postgres/channel';
import type { Queryable } from '../postgres/database';
import type { Broadcast } from './broadcast';

/** Keeps a payload under PostgreSQL's limit of 8,000 bytes. */
const MAX_RECIPIENTS_PER_BROADCAST = 100;

export interface EventPublisher {
  /** Sends `event` to the sockets of `userIds` in every process, once `transaction` commits. */
  publish(transaction: Queryable, userIds: string[], event: RealtimeEvent): void;
  /** Closes the sockets of `sessionId`, or of all the user's sessions, once `transaction` commits. */
  closeSockets(transaction: Queryable, userId: string, sessionId?: string): void;
  /** Resolves when everything published so far has been sent. */
  flush(): Promise<void>;
}

/**
 * NOTIFY takes a cluster-wide lock at commit, so it runs outside the writing transaction.
 * Broadcasts queued while one statement is in flight go out together in the next, in order.
 */
export function createEventPublisher(database: Queryable, logger: Logger): EventPublisher {
  const pendingPayloads: string[] = [];
  let lastSend = Promise.resolve();

  async function sendPendingPayloads(): Promise<void> {
    try {
      await notifyChannel(database, pendingPayloads.splice(0));
    } catch (error) {
      // The write is already committed, and clients refetch when the listeners reconnect.
      logger.warn({ err: error }, 'Failed to publish events');
    }
  }

  function enqueueBroadcast(transaction: Queryable, broadcast: Broadcast): void {
    transaction.afterCommit(() => {
      pendingPayloads.push(JSON.stringify(broadcast));
      if (pendingPayloads.length === 1) lastSend = lastSend.then(sendPendingPayloads);
    });
  }

  return {
    publish(transaction, userIds, event) {
      for (let index = 0; index < userIds.length; index += MAX_RECIPIENTS_PER_BROADCAST) {
        const recipients = userIds.slice(index, index + MAX_RECIPIENTS_PER_BROADCAST);
        enqueueBroadcast(transaction, { kind: 'event', userIds: recipients, event });
      }
    },
    closeSockets(transaction, userId, sessionId) {
      enqueueBroadcast(transaction, { kind: 'sessionEnded', userId, sessionId });
    },
    flush: () => lastSend,
  };
}

import type { RealtimeEvent } from '@wayword/contract/event';
import type { NotificationType } from '@wayword/contract/notification';

import type { Queryable } from '../../postgres/database';
import { insertNotification } from '../../postgres/notifications';
import type { Context } from '../context';

interface UserNotification {
  userId: string;
  /** Null for an answer by link. */
  actorId: string | null;
  event: Extract<RealtimeEvent, { type: NotificationType }>;
}

/** The notification is stored with its cause, and its event is sent only if both commit. */
export async function notifyUser(
  context: Context,
  transaction: Queryable,
  { userId, actorId, event }: UserNotification,
): Promise<void> {
  await insertNotification(transaction, {
    userId,
    actorId,
    type: event.type,
    answerId: 'answerId' in event ? event.answerId : undefined,
    tripId: 'tripId' in event ? event.tripId : undefined,
  });
  context.events.publish(transaction, [userId], event);
}

import type { NotificationType } from '@wayword/contract/notification';

import { prepareStatement, type Queryable } from './database';

export interface NewNotification {
  userId: string;
  type: NotificationType;
  /** Null for an answer by link. */
  actorId: string | null;
  answerId?: string;
  tripId?: string;
}

const insertStatement = prepareStatement(
  `INSERT INTO notifications (user_id, type, actor_id, answer_id, trip_id)
   VALUES ($1, $2, $3, $4, $5)`,
);

export async function insertNotification(
  database: Queryable,
  { userId, type, actorId, answerId, tripId }: NewNotification,
): Promise<void> {
  await database.execute(insertStatement, [userId, type, actorId, answerId, tripId]);
}

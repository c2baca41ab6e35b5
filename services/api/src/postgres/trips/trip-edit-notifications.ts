import { prepareStatement, type Queryable } from '../database';

const BURST_INTERVAL = '30 minutes';

/**
 * Common table expressions that notify the other members of the trip `$2` of an edit by `$1`, at
 * most once per burst and only if `condition` holds. Concurrent edits block on the editor's
 * membership row, so only the first one starts the burst.
 */
export function buildEditNotificationSql(condition = 'true'): string {
  return `burst AS (
    UPDATE trip_members SET edits_notified_at = now()
    WHERE trip_id = $2 AND user_id = $1 AND ${condition}
      AND edits_notified_at < now() - interval '${BURST_INTERVAL}'
    RETURNING trip_id, user_id
  ), notification AS (
    INSERT INTO notifications (user_id, type, actor_id, trip_id)
    SELECT recipient.user_id, 'trip.item.changed', burst.user_id, burst.trip_id
    FROM burst JOIN trip_members recipient USING (trip_id)
    WHERE recipient.user_id <> burst.user_id
  )`;
}

const insertNotifications = prepareStatement(`WITH ${buildEditNotificationSql()} SELECT`);

export async function insertEditNotifications(
  transaction: Queryable,
  editorId: string,
  tripId: string,
): Promise<void> {
  await transaction.execute(insertNotifications, [editorId, tripId]);
}

import type { Queryable } from '../database';

/** Also ends each member's burst of edits, so that the new editor is notified of the next one. */
export async function insertEditor(
  transaction: Queryable,
  tripId: string,
  userId: string,
): Promise<void> {
  await transaction.execute(
    `WITH accepted AS (DELETE FROM trip_invitations WHERE trip_id = $1 AND user_id = $2),
       ended AS (UPDATE trip_members SET edits_notified_at = DEFAULT WHERE trip_id = $1)
     INSERT INTO trip_members (trip_id, user_id, role) VALUES ($1, $2, 'editor')`,
    [tripId, userId],
  );
}

/** Also deletes the user's notifications about the trip and the invitations to or from them. */
export async function deleteMember(
  transaction: Queryable,
  tripId: string,
  userId: string,
): Promise<void> {
  await transaction.execute(
    `WITH withdrawn AS (
       DELETE FROM trip_invitations WHERE trip_id = $1 AND $2 IN (user_id, invited_by)
       RETURNING user_id
     ), cleared AS (
       DELETE FROM notifications
       WHERE trip_id = $1 AND (user_id = $2 OR user_id IN (SELECT user_id FROM withdrawn))
     )
     DELETE FROM trip_members WHERE trip_id = $1 AND user_id = $2`,
    [tripId, userId],
  );
}

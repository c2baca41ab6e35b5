// Use cases stamp everything with the current time. These statements spread it over past weeks.

import type { Database } from '../../services/api/src/postgres/database';
import { indexPost } from '../../services/api/src/postgres/search/indexing';

/** Also spaces an ask's answers evenly between its new date and now. */
export function backdatePost(database: Database, postId: string, ageHours: number): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(
      `WITH post AS (UPDATE posts SET created_at = now() - $2::interval WHERE id = $1)
       UPDATE answers SET created_at = now() - $2::interval * spacing.fraction
       FROM (
         SELECT id, (row_number() OVER (ORDER BY created_at DESC) - 0.9) / count(*) OVER () AS fraction
         FROM answers WHERE ask_id = $1
       ) spacing
       WHERE answers.id = spacing.id`,
      [postId, `${ageHours} hours`],
    );
    await indexPost(transaction, postId);
  });
}

/** Dates point entries and notifications like their causes. Only recent answers stay unread. */
export async function backdateActivity(database: Database, userIds: string[]): Promise<void> {
  await database.execute(
    `UPDATE point_entries entry SET created_at = coalesce(
       (SELECT min(created_at) FROM answers WHERE ask_id = entry.ref_id AND author_id = entry.user_id),
       (SELECT created_at FROM posts WHERE id = entry.ref_id AND entry.actor_id IS NULL),
       CASE WHEN reason = 'follower_gained' THEN now() - interval '3 days' ELSE created_at END
     )
     WHERE user_id = ANY ($1)`,
    [userIds],
  );
  await database.execute(
    `UPDATE notifications notification SET emailed_at = now(), created_at = coalesce(
       (SELECT created_at FROM answers WHERE id = notification.answer_id),
       now() - interval '3 days'
     )
     WHERE user_id = ANY ($1)`,
    [userIds],
  );
  await database.execute(
    `UPDATE notifications SET read_at = now()
     WHERE user_id = ANY ($1) AND created_at < now() - interval '3 hours'`,
    [userIds],
  );
}

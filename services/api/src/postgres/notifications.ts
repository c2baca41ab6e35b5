import {
  MAX_UNREAD_COUNT,
  type Notification,
  type NotificationType,
} from '@wayword/contract/notification';

import { prepareStatement, type Queryable } from './database';
import { PAGE_QUERY_LIMIT, type Keyset } from './keyset';
import { buildUserSummaryColumnsSql, mapUserSummary, type UserSummaryRow } from './user-summary';
import { buildPostVisibleSql, buildUserHiddenSql } from './visibility';

interface NewNotification {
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

export type NotificationRow = Omit<Notification, 'actor'> &
  (UserSummaryRow | Record<keyof UserSummaryRow, null>);

/** The notifications of user $1 whose actor and subject that user may still see. */
const visibleNotificationsSql = `
  FROM notifications notification
  LEFT JOIN users actor ON actor.id = notification.actor_id
  LEFT JOIN answers answer ON answer.id = notification.answer_id
  LEFT JOIN posts ask ON ask.id = answer.ask_id
  LEFT JOIN trips trip ON trip.id = notification.trip_id
  LEFT JOIN trip_members member ON member.trip_id = notification.trip_id AND member.user_id = $1
  LEFT JOIN trip_invitations invitation
    ON invitation.trip_id = notification.trip_id AND invitation.user_id = $1
    AND notification.type = 'trip.invited'
  WHERE notification.user_id = $1
    AND NOT ${buildUserHiddenSql('notification.actor_id', '$1')}
    AND (ask.id IS NULL OR ${buildPostVisibleSql('ask', '$1')})
    AND (notification.trip_id IS NULL OR member.user_id = $1 OR invitation.user_id = $1)`;

const listStatement = prepareStatement(`
  SELECT notification.id, notification.type, notification.created_at AS "createdAt",
    notification.read_at IS NOT NULL AS read, ${buildUserSummaryColumnsSql('actor')},
    coalesce(actor.display_name, answer.guest_name) AS "actorName",
    ask.id AS "postId", trip.id AS "tripId", coalesce(ask.city, trip.title) AS "subjectName",
    invitation.user_id IS NOT NULL AS "invitationPending"
  ${visibleNotificationsSql} AND (notification.created_at, notification.id) < ($2, $3)
  ORDER BY notification.created_at DESC, notification.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);

const countUnreadStatement = prepareStatement(`
  SELECT count(*) FROM (
    SELECT ${visibleNotificationsSql} AND notification.read_at IS NULL LIMIT ${MAX_UNREAD_COUNT}
  ) unread`);

export function listNotificationRows(
  database: Queryable,
  userId: string,
  before: Keyset,
): Promise<NotificationRow[]> {
  return database.query(listStatement, [userId, before.createdAt, before.id]);
}

export async function countUnreadNotifications(
  database: Queryable,
  userId: string,
): Promise<number> {
  const { count } = await database.queryRequired<{ count: number }>(countUnreadStatement, [userId]);
  return count;
}

/** Marks the notifications that match every property of `filter`. */
export async function markNotificationsRead(
  database: Queryable,
  userId: string,
  filter: { upTo?: string; postId?: string; tripId?: string },
): Promise<void> {
  await database.execute(
    `UPDATE notifications SET read_at = now()
     WHERE user_id = $1 AND read_at IS NULL
       AND ($2::timestamptz IS NULL OR created_at <= $2)
       AND ($3::uuid IS NULL OR answer_id IN (SELECT id FROM answers WHERE ask_id = $3))
       AND ($4::uuid IS NULL OR trip_id = $4)`,
    [userId, filter.upTo, filter.postId, filter.tripId],
  );
}

export function mapNotification(publicUrl: string, row: NotificationRow): Notification {
  return {
    id: row.id,
    type: row.type,
    actor: row.user_id === null ? null : mapUserSummary(publicUrl, row),
    actorName: row.actorName,
    postId: row.postId,
    tripId: row.tripId,
    subjectName: row.subjectName,
    invitationPending: row.invitationPending,
    read: row.read,
    createdAt: row.createdAt,
  };
}

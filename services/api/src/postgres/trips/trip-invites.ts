import type { InvitePreview } from '@wayword/contract/trip';

import type { Queryable } from '../database';
import { buildUserHiddenSql } from '../visibility';

interface Invitation {
  tripId: string;
  userId: string;
  invitedBy: string;
}

/** Matches the trip whose link is `$1`, unless its owner is hidden from the user `$2`. */
const openLinkSql = `trip.invite_token = $1 AND NOT ${buildUserHiddenSql('trip.owner_id', '$2')}`;

export function findInvitePreview(
  database: Queryable,
  inviteToken: string,
  viewerId: string | null,
): Promise<InvitePreview | undefined> {
  return database.queryOne(
    `SELECT trip.title, trip.destination, trip.country, trip.start_date AS "startDate",
       trip.end_date AS "endDate", owner.display_name AS "ownerName",
       (SELECT count(*) FROM trip_members WHERE trip_id = trip.id) AS "memberCount",
       (SELECT trip_id FROM trip_members WHERE trip_id = trip.id AND user_id = $2) AS "tripId"
     FROM trips trip JOIN users owner ON owner.id = trip.owner_id
     WHERE ${openLinkSql}`,
    [inviteToken, viewerId],
  );
}

/** Returns the id of the trip that the link opens for `userId`, locked against a link reset. */
export async function lockTripIdByInviteToken(
  transaction: Queryable,
  inviteToken: string,
  userId: string,
): Promise<string | undefined> {
  const trip = await transaction.queryOne<{ id: string }>(
    `SELECT trip.id FROM trips trip WHERE ${openLinkSql} FOR NO KEY UPDATE`,
    [inviteToken, userId],
  );
  return trip?.id;
}

export async function updateInviteToken(
  transaction: Queryable,
  tripId: string,
  inviteToken: string,
): Promise<void> {
  await transaction.execute('UPDATE trips SET invite_token = $2 WHERE id = $1', [
    tripId,
    inviteToken,
  ]);
}

/** True if the user follows the inviter and is not hidden from the trip's owner. */
export async function isInvitable(
  database: Queryable,
  { tripId, userId, invitedBy }: Invitation,
): Promise<boolean> {
  const rowCount = await database.execute(
    `SELECT FROM follows follow, trips trip
     WHERE trip.id = $1 AND follow.follower_id = $2 AND follow.followee_id = $3
       AND NOT ${buildUserHiddenSql('follow.follower_id', 'trip.owner_id')}`,
    [tripId, userId, invitedBy],
  );
  return rowCount > 0;
}

/** True if the user is invited and the trip's owner is not hidden from them. */
export async function hasOpenInvitation(
  database: Queryable,
  tripId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    `SELECT FROM trip_invitations invitation JOIN trips trip ON trip.id = invitation.trip_id
     WHERE trip.id = $1 AND invitation.user_id = $2
       AND NOT ${buildUserHiddenSql('trip.owner_id', '$2')}`,
    [tripId, userId],
  );
  return rowCount > 0;
}

/** Returns false if the user is already invited. Deletes an earlier invitation's notification. */
export async function insertInvitation(
  transaction: Queryable,
  { tripId, userId, invitedBy }: Invitation,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    `WITH invitation AS (
       INSERT INTO trip_invitations (trip_id, user_id, invited_by) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING
       RETURNING trip_id, user_id
     ), superseded AS (
       DELETE FROM notifications
       WHERE type = 'trip.invited' AND (trip_id, user_id) IN (SELECT * FROM invitation)
     )
     SELECT FROM invitation`,
    [tripId, userId, invitedBy],
  );
  return rowCount > 0;
}

/** Returns false if the user was not invited. */
export async function deleteInvitation(
  database: Queryable,
  tripId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await database.execute(
    'DELETE FROM trip_invitations WHERE trip_id = $1 AND user_id = $2',
    [tripId, userId],
  );
  return rowCount > 0;
}

/** Deletes the invitations of either user that the other sent, or that are to the other's trips. */
export async function deleteInvitationsBetween(
  transaction: Queryable,
  firstId: string,
  secondId: string,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM trip_invitations USING trips trip
     WHERE trip.id = trip_id AND user_id IN ($1, $2)
       AND (invited_by IN ($1, $2) OR trip.owner_id IN ($1, $2))`,
    [firstId, secondId],
  );
}

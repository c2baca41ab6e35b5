import type { TripMember, TripRole, TripSummary } from '@wayword/contract/trip';

import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import { buildUserSummaryColumnsSql, mapUserSummary, type UserSummaryRow } from '../user-summary';
import { buildUserHiddenSql } from '../visibility';

export type TripFields = Omit<TripSummary, 'ownerId' | 'createdAt'>;
export type LockedTrip = TripSummary & { memberIds: string[] };

type TripHeader<Member> = TripSummary & {
  members: Member[];
  invitedUserIds: string[];
  inviteToken: string;
};
type MemberRow = UserSummaryRow & { role: TripRole; is_hidden: boolean };

const summaryColumnsSql = `trip.id, trip.owner_id AS "ownerId", trip.title, trip.destination,
  trip.country, trip.start_date AS "startDate", trip.end_date AS "endDate",
  trip.bucket_list AS "bucketList", trip.created_at AS "createdAt"`;

/** An array of the members of the trip whose id is the SQL expression `tripId`. */
export function buildMemberIdsSql(tripId: string): string {
  return `ARRAY(SELECT user_id FROM trip_members WHERE trip_id = ${tripId})`;
}

const selectHeader = prepareStatement(`
  SELECT ${summaryColumnsSql}, trip.invite_token AS "inviteToken",
    (SELECT json_agg(member) FROM (
      SELECT ${buildUserSummaryColumnsSql('account')}, membership.role,
        ${buildUserHiddenSql('account.id', '$1')} AS is_hidden
      FROM trip_members membership JOIN users account ON account.id = membership.user_id
      WHERE membership.trip_id = trip.id
      ORDER BY membership.joined_at, membership.user_id
    ) member) AS members,
    ARRAY(
      SELECT invitation.user_id FROM trip_invitations invitation
      WHERE invitation.trip_id = trip.id AND NOT ${buildUserHiddenSql('invitation.user_id', '$1')}
    ) AS "invitedUserIds"
  FROM trips trip JOIN trip_members viewer ON viewer.trip_id = trip.id AND viewer.user_id = $1
  WHERE trip.id = $2`);

const selectSummaries = prepareStatement(`
  SELECT ${summaryColumnsSql}
  FROM trip_members membership JOIN trips trip ON trip.id = membership.trip_id
  WHERE membership.user_id = $1 AND (trip.created_at, trip.id) < ($2, $3)
  ORDER BY trip.created_at DESC, trip.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);

const selectForUpdate = prepareStatement(
  `SELECT ${summaryColumnsSql} FROM trips trip WHERE trip.id = $1 FOR NO KEY UPDATE`,
);

const selectMemberIds = prepareStatement(`SELECT ${buildMemberIdsSql('$1')} AS ids`);

/** Reads all of a trip but its items. Undefined unless `viewerId` is a member. */
export async function findTripHeader(
  database: Queryable,
  publicUrl: string,
  viewerId: string,
  tripId: string,
): Promise<TripHeader<TripMember> | undefined> {
  const row = await database.queryOne<TripHeader<MemberRow>>(selectHeader, [viewerId, tripId]);
  if (!row) return undefined;
  const members = row.members.map((member) => ({
    userId: member.user_id,
    role: member.role,
    user: member.is_hidden ? null : mapUserSummary(publicUrl, member),
  }));
  return { ...row, members };
}

export function listTripSummaries(
  database: Queryable,
  userId: string,
  before: Keyset,
): Promise<TripSummary[]> {
  return database.query(selectSummaries, [userId, before.createdAt, before.id]);
}

export async function listMemberIds(database: Queryable, tripId: string): Promise<string[]> {
  const { ids } = await database.queryRequired<{ ids: string[] }>(selectMemberIds, [tripId]);
  return ids;
}

/** Serializes changes to the trip's dates, members, item count and positions. */
export async function lockTrip(
  transaction: Queryable,
  tripId: string,
): Promise<LockedTrip | undefined> {
  const trip = await transaction.queryOne<TripSummary>(selectForUpdate, [tripId]);
  // Only a statement that starts after the lock is held sees members who changed during the wait.
  return trip && { ...trip, memberIds: await listMemberIds(transaction, tripId) };
}

function listFieldValues(trip: TripFields): unknown[] {
  const { id, title, destination, country, startDate, endDate, bucketList } = trip;
  return [id, title, destination, country, startDate, endDate, bucketList];
}

/** Inserts the trip with its owner as the first member, unless its id is taken. */
export async function insertTrip(
  transaction: Queryable,
  trip: TripFields & { ownerId: string; inviteToken: string },
): Promise<void> {
  await transaction.execute(
    `WITH trip AS (
       INSERT INTO trips (id, title, destination, country, start_date, end_date,
         bucket_list, owner_id, invite_token)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (id) DO NOTHING
       RETURNING id, owner_id
     )
     INSERT INTO trip_members (trip_id, user_id, role) SELECT id, owner_id, 'owner' FROM trip`,
    [...listFieldValues(trip), trip.ownerId, trip.inviteToken],
  );
}

export async function updateTripFields(transaction: Queryable, trip: TripFields): Promise<void> {
  await transaction.execute(
    `UPDATE trips SET title = $2, destination = $3, country = $4, start_date = $5,
       end_date = $6, bucket_list = $7
     WHERE id = $1`,
    listFieldValues(trip),
  );
}

/** Returns the storage keys of the pictures that the trip's items used. */
export async function deleteTripRows(transaction: Queryable, tripId: string): Promise<string[]> {
  // Items go first: an edit locks its item before the trip, and the reverse order would deadlock.
  const items = await transaction.query<{ image_key: string | null }>(
    'DELETE FROM trip_items WHERE trip_id = $1 RETURNING image_key',
    [tripId],
  );
  await transaction.execute('DELETE FROM trips WHERE id = $1', [tripId]);
  return items.flatMap((item) => item.image_key ?? []);
}

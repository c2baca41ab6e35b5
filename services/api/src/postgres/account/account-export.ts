import type { StoredPhoto } from '../../media/photo-url';
import type { Queryable } from '../database';
import { buildUserHiddenSql } from '../visibility';

/** Turns `subquery` into a column that holds its rows as a JSON array. */
function buildNestedRowsSql(subquery: string): string {
  return `(SELECT coalesce(json_agg(nested), '[]') FROM (${subquery}) nested)`;
}

const photoIdsSql = `jsonb_path_query_array(photos, '$[*].id') AS "photoIds"`;

const answerColumnsSql = `answer.id, ask_id AS "askId", answer.body,
  answer.created_at AS "createdAt",
  ${buildNestedRowsSql(`
    SELECT id, place_name AS "placeName", note, url
    FROM answer_tips WHERE answer_id = answer.id ORDER BY position`)} AS tips`;

/** The statement for each list in the export. $1 is the user's id. */
const statementsByListName = {
  socialIdentities: 'SELECT issuer, subject FROM social_identities WHERE user_id = $1',
  sessions: `
    SELECT created_at AS "createdAt", expires_at AS "expiresAt" FROM sessions WHERE user_id = $1`,
  posts: `
    SELECT id, type, status, visibility, title, body, place_name AS "placeName", city, country,
      lat, lng, category, budget_band AS "budgetBand", ${photoIdsSql},
      travel_from AS "travelFrom", travel_to AS "travelTo", categories, closed,
      created_at AS "createdAt", updated_at AS "updatedAt",
      ${buildNestedRowsSql(`
        SELECT heading, body, ${photoIdsSql}, tip_id AS "tipId"
        FROM guide_sections WHERE guide_id = post.id ORDER BY position`)} AS sections
    FROM posts post LEFT JOIN asks ON asks.post_id = post.id
    WHERE author_id = $1 AND status <> 'deleted' ORDER BY created_at`,
  answersGiven: `
    SELECT ${answerColumnsSql} FROM answers answer WHERE author_id = $1 ORDER BY created_at`,
  answersReceived: `
    SELECT ${answerColumnsSql}, coalesce(author.display_name, guest_name) AS "responderName"
    FROM posts ask JOIN answers answer ON answer.ask_id = ask.id
    LEFT JOIN users author ON author.id = answer.author_id
    WHERE ask.author_id = $1 AND ask.status <> 'deleted'
      AND NOT ${buildUserHiddenSql('answer.author_id', '$1')}
    ORDER BY answer.created_at`,
  trips: `
    SELECT id, title, destination, country, start_date AS "startDate", end_date AS "endDate",
      bucket_list AS "bucketList", role, joined_at AS "joinedAt",
      ${buildNestedRowsSql(`
        SELECT title, note, url, category, lat, lng, day, visited, source_type AS "sourceType",
          source_id AS "sourceId", recommended_by AS "recommendedBy",
          added_by IS NOT DISTINCT FROM $1 AS "addedByMe"
        FROM trip_items WHERE trip_id = trip.id AND removed_at IS NULL
        ORDER BY day, position, id`)} AS items
    FROM trips trip JOIN trip_members member ON member.trip_id = trip.id
    WHERE member.user_id = $1 ORDER BY joined_at`,
  tripInvitations: 'SELECT trip_id AS "tripId" FROM trip_invitations WHERE user_id = $1',
  savedPosts: `
    SELECT post_id AS "postId", created_at AS "createdAt"
    FROM post_saves WHERE user_id = $1 ORDER BY created_at`,
  following: `
    SELECT handle, follows.created_at AS "createdAt"
    FROM follows JOIN users ON users.id = followee_id
    WHERE follower_id = $1 AND NOT ${buildUserHiddenSql('users.id', '$1')} ORDER BY handle`,
  followers: `
    SELECT handle, follows.created_at AS "createdAt"
    FROM follows JOIN users ON users.id = follower_id
    WHERE followee_id = $1 AND NOT ${buildUserHiddenSql('users.id', '$1')} ORDER BY handle`,
  blocked: `
    SELECT handle, blocks.created_at AS "createdAt"
    FROM blocks JOIN users ON users.id = blocked_id WHERE blocker_id = $1 ORDER BY handle`,
  points: `
    SELECT reason, amount, created_at AS "createdAt"
    FROM point_entries WHERE user_id = $1 ORDER BY created_at`,
  notifications: `
    SELECT type, created_at AS "createdAt", read_at AS "readAt"
    FROM notifications WHERE user_id = $1 ORDER BY created_at`,
  reports: `
    SELECT subject_type AS "subjectType", subject_id AS "subjectId", reason, details,
      created_at AS "createdAt"
    FROM reports WHERE reporter_id = $1 ORDER BY created_at`,
};

export async function readExportLists(
  database: Queryable,
  userId: string,
): Promise<Record<string, unknown[]>> {
  const lists: Record<string, unknown[]> = {};
  // One statement at a time, so that an export takes one connection from the pool.
  for (const [name, statement] of Object.entries(statementsByListName)) {
    lists[name] = await database.query(statement, [userId]);
  }
  return lists;
}

export function listOwnPhotos(database: Queryable, userId: string): Promise<StoredPhoto[]> {
  return database.query(
    `SELECT id, storage_key AS "storageKey", width, height
     FROM photos WHERE owner_id = $1 ORDER BY created_at`,
    [userId],
  );
}

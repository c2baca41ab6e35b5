import { prepareStatement, type PreparedStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import { lockUsers } from '../locks';
import { personColumnsSql, personVisibleSql, type PersonRow } from './person-row';

export type FollowList = 'followers' | 'following';

const insertStatement = prepareStatement(`
  INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2) ON CONFLICT DO NOTHING
  RETURNING NOT EXISTS (
    SELECT FROM point_entries WHERE actor_id = $1 AND user_id = $2 AND reason = 'follower_gained'
  ) AS "isFirstTime"`);

const deleteStatement = prepareStatement(
  'DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2',
);

function prepareListQuery(ownerColumn: string, personColumn: string): PreparedStatement {
  return prepareStatement(`
    SELECT ${personColumnsSql}, person.id, follow.created_at AS "createdAt"
    FROM follows follow, LATERAL (SELECT * FROM users WHERE id = follow.${personColumn} OFFSET 0) person
    WHERE follow.${ownerColumn} = $2 AND (follow.created_at, follow.${personColumn}) < ($3, $4)
      AND ${personVisibleSql}
    ORDER BY follow.created_at DESC, follow.${personColumn} DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

const listStatements: Record<FollowList, PreparedStatement> = {
  followers: prepareListQuery('followee_id', 'follower_id'),
  following: prepareListQuery('follower_id', 'followee_id'),
};

/** Serializes follows and blocks between two users. Returns false unless both have a profile. */
export async function lockUserPair(
  transaction: Queryable,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  return (await lockUsers(transaction, [firstId, secondId])) === 2;
}

/** Returns nothing if the follow exists. `isFirstTime` is false if it has existed before. */
export function insertFollow(
  transaction: Queryable,
  followerId: string,
  followeeId: string,
): Promise<{ isFirstTime: boolean } | undefined> {
  return transaction.queryOne(insertStatement, [followerId, followeeId]);
}

export async function deleteFollow(
  transaction: Queryable,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await transaction.execute(deleteStatement, [followerId, followeeId]);
}

/** Reads one page of a user's followers or followees, the latest follow first. */
export function readFollowList(
  database: Queryable,
  viewerId: string,
  userId: string,
  list: FollowList,
  before: Keyset,
): Promise<(PersonRow & Keyset)[]> {
  return database.query(listStatements[list], [viewerId, userId, before.createdAt, before.id]);
}

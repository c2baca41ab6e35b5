import type { PostType } from '@wayword/contract/post';
import type { Profile, UserSummary } from '@wayword/contract/user';

import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import { buildPostColumnsSql, postAuthorJoinSql, type PostRow } from '../posts/post-row';
import { buildBlockedIdsSql, buildPostVisibleSql } from '../visibility';
import { personColumnsSql, personVisibleSql, type PersonRow } from './person-row';

type ProfileRow = PersonRow & Omit<Profile, keyof UserSummary>;

// The counts leave out people in a block with the viewer, as the lists do.
const selectProfile = prepareStatement(`
  SELECT ${personColumnsSql}, person.bio, person.home_city AS "homeCity", person.points,
    person.created_at AS "createdAt",
    person.follower_count - hidden.follower_count AS "followerCount",
    person.following_count - hidden.following_count AS "followingCount"
  FROM users person, LATERAL (
    SELECT
      count((SELECT 1 FROM follows WHERE follower_id = blocked.id AND followee_id = person.id))
        AS follower_count,
      count((SELECT 1 FROM follows WHERE follower_id = person.id AND followee_id = blocked.id))
        AS following_count
    FROM (SELECT DISTINCT unnest(${buildBlockedIdsSql('$1')}) AS id) blocked
  ) hidden
  WHERE person.id = $2 AND ${personVisibleSql}`);

const selectVisiblePerson = prepareStatement(
  `SELECT FROM users person WHERE person.id = $2 AND ${personVisibleSql}`,
);

const selectAuthorPosts = prepareStatement(`
  SELECT ${buildPostColumnsSql('$1')} FROM posts post ${postAuthorJoinSql}
  WHERE post.author_id = $2 AND (post.created_at, post.id) < ($3, $4)
    AND ($5::text IS NULL OR post.type = $5) AND ${buildPostVisibleSql('post', '$1')}
  ORDER BY post.created_at DESC, post.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);

export function readProfile(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<ProfileRow | undefined> {
  return database.queryOne(selectProfile, [viewerId, userId]);
}

export async function isPersonVisible(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  return (await database.execute(selectVisiblePerson, [viewerId, userId])) > 0;
}

export function readAuthorPosts(
  database: Queryable,
  viewerId: string,
  authorId: string,
  before: Keyset,
  type: PostType | undefined,
): Promise<PostRow[]> {
  return database.query(selectAuthorPosts, [viewerId, authorId, before.createdAt, before.id, type]);
}

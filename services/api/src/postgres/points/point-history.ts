import type { PointEntry } from '@wayword/contract/points';
import { getPostHeading, type Post } from '@wayword/contract/post';

import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import { buildPostVisibleSql, buildUserHiddenSql } from '../visibility';

export interface PointEntryRow extends Omit<PointEntry, 'subject'> {
  /** For a saved answer tip, this is its ask. */
  post: Pick<Post, 'id' | 'title' | 'placeName' | 'body'> | null;
  answerTipPlaceName: string | null;
  followerName: string | null;
}

const selectEntryPage = prepareStatement(`
  SELECT entry.id, entry.reason, entry.amount, entry.ref_id AS "refId",
    entry.created_at AS "createdAt", answer_tip.place_name AS "answerTipPlaceName",
    (
      SELECT json_build_object('id', id, 'title', title, 'placeName', place_name, 'body', body)
      FROM posts post
      WHERE post.id = coalesce(answer_tip.ask_id, entry.ref_id)
        AND entry.reason <> 'follower_gained' AND ${buildPostVisibleSql('post', '$1')}
    ) AS post,
    (
      SELECT display_name FROM users follower
      WHERE follower.id = entry.actor_id
        AND entry.reason = 'follower_gained' AND NOT ${buildUserHiddenSql('follower.id', '$1')}
    ) AS "followerName"
  FROM point_entries entry
  LEFT JOIN answer_tips answer_tip
    ON answer_tip.id = entry.ref_id AND entry.reason = 'tip_saved_by_other'
  WHERE entry.user_id = $1 AND (entry.created_at, entry.id) < ($2, $3)
  ORDER BY entry.created_at DESC, entry.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);

function mapSubject(row: PointEntryRow): PointEntry['subject'] {
  if (row.followerName !== null) return { kind: 'user', id: row.refId, name: row.followerName };
  if (row.post === null) return null;
  return {
    kind: 'post',
    id: row.post.id,
    name: row.answerTipPlaceName ?? getPostHeading(row.post),
  };
}

export function mapPointEntry(row: PointEntryRow): PointEntry {
  const { id, reason, amount, refId, createdAt } = row;
  return { id, reason, amount, refId, subject: mapSubject(row), createdAt };
}

export function listPointEntryRows(
  database: Queryable,
  userId: string,
  { createdAt, id }: Keyset,
): Promise<PointEntryRow[]> {
  return database.query(selectEntryPage, [userId, createdAt, id]);
}

export async function getPointBalance(database: Queryable, userId: string): Promise<number> {
  const user = await database.queryOne<{ points: number }>(
    'SELECT points FROM users WHERE id = $1',
    [userId],
  );
  return user?.points ?? 0;
}

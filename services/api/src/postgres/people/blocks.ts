import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import { buildUserSummaryColumnsSql, type UserSummaryRow } from '../user-summary';

const selectBlockedUsers = prepareStatement(`
  SELECT ${buildUserSummaryColumnsSql('person')}, person.id, block.created_at AS "createdAt"
  FROM blocks block JOIN users person ON person.id = block.blocked_id
  WHERE block.blocker_id = $1 AND (block.created_at, block.blocked_id) < ($2, $3)
  ORDER BY block.created_at DESC, block.blocked_id DESC LIMIT ${PAGE_QUERY_LIMIT}`);

export async function insertBlock(
  transaction: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await transaction.execute(
    'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [blockerId, blockedId],
  );
}

export async function deleteBlock(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database.execute('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

export function readBlockedUsers(
  database: Queryable,
  blockerId: string,
  before: Keyset,
): Promise<(UserSummaryRow & Keyset)[]> {
  return database.query(selectBlockedUsers, [blockerId, before.createdAt, before.id]);
}

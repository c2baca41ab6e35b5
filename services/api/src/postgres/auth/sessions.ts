import type { Queryable } from '../database';

export interface NewTokenPair {
  id: string;
  sessionId: string;
  parentId: string | null;
  accessTokenHash: Buffer;
  refreshTokenHash: Buffer;
}

interface RefreshTokenRow {
  tokenId: string;
  sessionId: string;
  userId: string;
  /** True once the client has used a later pair of tokens. */
  isSuperseded: boolean;
}

export async function insertSession(
  database: Queryable,
  session: { id: string; userId: string; currentTokenId: string },
  lifetimeDays: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO sessions (id, user_id, current_token_id, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(days => $4))`,
    [session.id, session.userId, session.currentTokenId, lifetimeDays],
  );
}

export async function insertTokenPair(
  database: Queryable,
  { id, sessionId, parentId, accessTokenHash, refreshTokenHash }: NewTokenPair,
  accessLifetimeMinutes: number,
): Promise<void> {
  await database.execute(
    `INSERT INTO session_tokens
       (id, session_id, parent_id, access_token_hash, refresh_token_hash, access_expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(mins => $6))`,
    [id, sessionId, parentId, accessTokenHash, refreshTokenHash, accessLifetimeMinutes],
  );
}

/** Finds a refresh token of an unexpired session, and locks that session. */
export function lockRefreshToken(
  transaction: Queryable,
  refreshTokenHash: Buffer,
): Promise<RefreshTokenRow | undefined> {
  return transaction.queryOne(
    `SELECT token.id AS "tokenId", session.id AS "sessionId", session.user_id AS "userId",
       (session.current_token_id IN (token.id, token.parent_id)) IS NOT TRUE AS "isSuperseded"
     FROM session_tokens token JOIN sessions session ON session.id = token.session_id
     WHERE token.refresh_token_hash = $1 AND session.expires_at > now()
     FOR UPDATE OF session`,
    [refreshTokenHash],
  );
}

export async function renewSession(
  database: Queryable,
  { sessionId, tokenId }: RefreshTokenRow,
  lifetimeDays: number,
): Promise<void> {
  await database.execute(
    `UPDATE sessions SET current_token_id = $2, expires_at = now() + make_interval(days => $3)
     WHERE id = $1`,
    [sessionId, tokenId, lifetimeDays],
  );
}

/** Makes the pair `tokenId` current, unless its session has moved past the pair's parent. */
export async function promoteTokenPair(database: Queryable, tokenId: string): Promise<void> {
  await database.execute(
    `UPDATE sessions SET current_token_id = token.id FROM session_tokens token
     WHERE token.id = $1 AND sessions.id = token.session_id AND current_token_id = token.parent_id`,
    [tokenId],
  );
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.execute('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

/** Returns those of `sessionIds` that were deleted or have expired. */
export async function findEndedSessionIds(
  database: Queryable,
  sessionIds: string[],
): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>(
    `SELECT candidate.id FROM unnest($1::uuid[]) AS candidate (id)
     WHERE NOT EXISTS (SELECT FROM sessions WHERE id = candidate.id AND expires_at > now())`,
    [sessionIds],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Deletes expired sessions, and replaced tokens that are older than `lifetimeDays`. */
export async function deleteExpiredSessions(
  database: Queryable,
  lifetimeDays: number,
): Promise<void> {
  await database.execute('DELETE FROM sessions WHERE expires_at <= now()');
  await database.execute(
    `DELETE FROM session_tokens token USING sessions session
     WHERE token.access_expires_at < now() - make_interval(days => $1)
       AND session.id = token.session_id AND session.current_token_id <> token.id`,
    [lifetimeDays],
  );
}

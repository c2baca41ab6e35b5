import { RESPONSE_TIMEOUT_MS } from '../connection';
import { prepareStatement, type Queryable } from '../database';

export interface AccessTokenUse {
  accessTokenHash: Buffer;
  isWrite: boolean;
}

export interface AccessTokenRow {
  /** Index of the matching element of `uses`. */
  index: number;
  tokenId: string;
  sessionId: string;
  userId: string;
  hasProfile: boolean;
  /** True if this token comes from a refresh and its session does not know that it arrived. */
  isFirstUse: boolean;
  /** For a write, its number among the user's writes in the current window. */
  writeCount?: number;
}

// OFFSET 0 keeps the lookup on the hash. Statistics older than a token's lifetime show no valid
// token, and the planner would then scan every valid one by its expiry for each request.
const tokenLookupSql = `
  SELECT request.position - 1 AS index, request.is_write AS "isWrite", token.id AS "tokenId",
    session.id AS "sessionId", session.user_id AS "userId",
    users.handle IS NOT NULL AS "hasProfile",
    token.parent_id IS NOT DISTINCT FROM session.current_token_id AS "isFirstUse"
  FROM unnest($1::bytea[], $2::boolean[]) WITH ORDINALITY AS request (hash, is_write, position)
  CROSS JOIN LATERAL (
    SELECT * FROM session_tokens WHERE access_token_hash = request.hash OFFSET 0
  ) token
  JOIN sessions session ON session.id = token.session_id
  JOIN users ON users.id = session.user_id
  WHERE token.access_expires_at > now()`;

// A request starts with one of these statements, so their timeout detects an unresponsive database.
const lookupStatement = prepareStatement(tokenLookupSql, RESPONSE_TIMEOUT_MS);

const lookupAndCountStatement = prepareStatement(
  `
  WITH found AS (${tokenLookupSql}),
  counted AS (
    INSERT INTO write_counts AS stored (user_id, write_count, expires_at)
    SELECT "userId", count(*), now() + make_interval(secs => $3)
    FROM found WHERE "isWrite" GROUP BY "userId"
    -- A fixed lock order prevents deadlocks between batches.
    ORDER BY "userId"
    ON CONFLICT (user_id) DO UPDATE SET
      write_count = excluded.write_count
        + CASE WHEN stored.expires_at > now() THEN stored.write_count ELSE 0 END,
      expires_at = CASE
        WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING user_id, write_count
  )
  SELECT found.*,
    counted.write_count + 1
      - row_number() OVER (PARTITION BY "userId", "isWrite" ORDER BY index DESC) AS "writeCount"
  FROM found LEFT JOIN counted ON counted.user_id = found."userId"`,
  RESPONSE_TIMEOUT_MS,
);

/** Looks up the valid tokens among `uses` and counts their writes, in one round trip. */
export function recordAccessTokenUses(
  database: Queryable,
  uses: readonly AccessTokenUse[],
  writeWindowSeconds: number,
): Promise<AccessTokenRow[]> {
  const hashes = uses.map((use) => use.accessTokenHash);
  const writeFlags = uses.map((use) => use.isWrite);
  return writeFlags.includes(true)
    ? database.query(lookupAndCountStatement, [hashes, writeFlags, writeWindowSeconds])
    : database.query(lookupStatement, [hashes, writeFlags]);
}

export async function deleteExpiredWriteCounts(database: Queryable): Promise<void> {
  // SKIP LOCKED keeps the sweep from deadlocking with a batch of requests.
  await database.execute(
    `DELETE FROM write_counts WHERE user_id IN (
       SELECT user_id FROM write_counts WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
     )`,
  );
}

// SQL conditions on who sees what. Each argument is an SQL expression (`$1`, `post.author_id`) or
// a table alias, never user input. A NULL `viewerId` is a signed-out reader. No condition is NULL.

/** The array of users in a block with the viewer, either way. It is read once per statement. */
export function buildBlockedIdsSql(viewerId: string): string {
  return `ARRAY(
    SELECT own_block.blocked_id FROM blocks own_block WHERE own_block.blocker_id = ${viewerId}
    UNION ALL
    SELECT other_block.blocker_id FROM blocks other_block WHERE other_block.blocked_id = ${viewerId}
  )`;
}

/** True if either user has blocked the other. */
export function buildBlockedSql(userId: string, viewerId: string): string {
  return `((${userId} = ANY (${buildBlockedIdsSql(viewerId)})) IS TRUE)`;
}

/** True if a block or a suspension hides the user from the viewer. False for a NULL `userId`. */
export function buildUserHiddenSql(userId: string, viewerId: string): string {
  return `(${buildBlockedSql(userId, viewerId)} OR EXISTS (
    SELECT FROM users suspended_user
    WHERE suspended_user.id = ${userId} AND suspended_user.suspended_at IS NOT NULL
  ))`;
}

/** True if the post belongs in feeds and search. */
export function buildPostPublicSql(postAlias: string): string {
  return `(${postAlias}.visibility = 'public' AND ${postAlias}.status = 'published')`;
}

/** True if the viewer may see the post. Authors also see their private posts and drafts. */
export function buildPostVisibleSql(postAlias: string, viewerId: string): string {
  return `(CASE WHEN ${postAlias}.author_id = ${viewerId} THEN ${postAlias}.status <> 'deleted'
    ELSE ${buildPostPublicSql(postAlias)}
      AND NOT ${buildUserHiddenSql(`${postAlias}.author_id`, viewerId)}
  END)`;
}

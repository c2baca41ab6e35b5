import type { Queryable } from '../database';

export function findPostAuthor(
  database: Queryable,
  postId: string,
): Promise<{ authorId: string } | undefined> {
  return database.queryOne('SELECT author_id AS "authorId" FROM posts WHERE id = $1', [postId]);
}

export function findAnswerAsk(
  database: Queryable,
  answerId: string,
): Promise<{ askId: string; askerId: string } | undefined> {
  return database.queryOne(
    `SELECT ask.id AS "askId", ask.author_id AS "askerId"
     FROM answers answer JOIN posts ask ON ask.id = answer.ask_id WHERE answer.id = $1`,
    [answerId],
  );
}

export function updateSuspension(
  database: Queryable,
  handle: string,
  isSuspended: boolean,
): Promise<{ userId: string } | undefined> {
  return database.queryOne(
    `UPDATE users SET suspended_at = CASE WHEN $2 THEN coalesce(suspended_at, now()) END
     WHERE handle = $1 RETURNING id AS "userId"`,
    [handle, isSuspended],
  );
}

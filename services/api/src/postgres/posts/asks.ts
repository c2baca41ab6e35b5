import { countLimits } from '@wayword/contract/limits';
import type { Post } from '@wayword/contract/post';
import type { NewPost } from '@wayword/contract/post-input';

import { prepareStatement, type Queryable } from '../database';
import { buildPostVisibleSql, buildUserHiddenSql } from '../visibility';
import { buildPostColumnsSql, mapPost, postAuthorJoinSql, type PostRow } from './post-row';

const selectAskByToken = prepareStatement(`
  SELECT ${buildPostColumnsSql('post.author_id')}
  FROM posts post ${postAuthorJoinSql}
  WHERE post.id = (SELECT post_id FROM asks WHERE answer_token = $1)
    AND post.status = 'published' AND NOT ${buildUserHiddenSql('post.author_id', 'NULL')}`);

const selectLinkAnswerDelay = prepareStatement(`
  SELECT greatest(0, ceil(extract(epoch FROM link_answer_times[$2] + interval '1 hour' - now())))::integer
    AS seconds
  FROM asks WHERE post_id = $1`);

const prependLinkAnswerTime = prepareStatement(
  'UPDATE asks SET link_answer_times = (now() || link_answer_times)[1:$2] WHERE post_id = $1',
);

/** `answerToken` is stored only with a new ask: a link never changes once it is shared. */
export async function upsertAsk(
  transaction: Queryable,
  ask: Extract<NewPost, { type: 'ask' }>,
  answerToken: string,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO asks (post_id, answer_token, travel_from, travel_to, categories)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (post_id) DO UPDATE SET (travel_from, travel_to, categories) = ($3, $4, $5)`,
    [ask.id, answerToken, ask.travelFrom, ask.travelTo, [...new Set(ask.categories)]],
  );
}

export async function setAskClosed(
  transaction: Queryable,
  askId: string,
  isClosed: boolean,
): Promise<void> {
  await transaction.execute('UPDATE asks SET closed = $2 WHERE post_id = $1', [askId, isClosed]);
}

/** The asker chose who holds the link, so a holder reads the ask as the asker does. */
export async function findAskByToken(
  database: Queryable,
  publicUrl: string,
  answerToken: string,
): Promise<Post | undefined> {
  const row = await database.queryOne<PostRow>(selectAskByToken, [answerToken]);
  return row && mapPost(publicUrl, row, row.user_id);
}

/** Returns the seconds until the ask's link may take another answer, or 0 if it may now. */
export async function getLinkAnswerDelay(database: Queryable, askId: string): Promise<number> {
  const { seconds } = await database.queryRequired<{ seconds: number }>(selectLinkAnswerDelay, [
    askId,
    countLimits.linkAnswersPerHour,
  ]);
  return seconds;
}

export async function recordLinkAnswerTime(transaction: Queryable, askId: string): Promise<void> {
  await transaction.execute(prependLinkAnswerTime, [askId, countLimits.linkAnswersPerHour]);
}

export function findVisibleAskByToken(
  database: Queryable,
  viewerId: string,
  answerToken: string,
): Promise<{ postId: string } | undefined> {
  return database.queryOne(
    `SELECT post.id AS "postId" FROM asks JOIN posts post ON post.id = asks.post_id
     WHERE asks.answer_token = $2 AND ${buildPostVisibleSql('post', '$1')}`,
    [viewerId, answerToken],
  );
}

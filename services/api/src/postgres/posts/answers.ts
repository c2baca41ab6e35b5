import type { Answer, NewAnswer } from '@wayword/contract/answer';
import { createNameKey } from '@wayword/contract/text-folding';

import { prepareStatement, type Queryable } from '../database';
import { PAGE_QUERY_LIMIT, type Keyset } from '../keyset';
import { buildUserSummaryColumnsSql, mapUserSummary, type UserSummaryRow } from '../user-summary';
import { buildUserHiddenSql } from '../visibility';

export type AnswerRecord = NewAnswer & Pick<Answer, 'authorId' | 'guestName' | 'source'>;

/** The `UserSummaryRow` columns are null if `authorId` is. */
type AnswerRow = Omit<Answer, 'author'> & UserSummaryRow;

const selectAnswersSql = `
  SELECT answer.id, answer.ask_id AS "askId", answer.author_id AS "authorId", answer.body,
    answer.guest_name AS "guestName", answer.source, answer.created_at AS "createdAt",
    ${buildUserSummaryColumnsSql('author')},
    (
      SELECT coalesce(json_agg(json_build_object('id', id, 'answerId', answer_id,
        'placeName', place_name, 'note', note, 'url', url) ORDER BY position), '[]')
      FROM answer_tips WHERE answer_id = answer.id
    ) AS tips
  FROM answers answer LEFT JOIN users author ON author.id = answer.author_id`;

const selectAnswer = prepareStatement(`${selectAnswersSql} WHERE answer.id = $1`);

const selectAnswerPage = prepareStatement(`${selectAnswersSql}
  WHERE answer.ask_id = $2 AND (answer.created_at, answer.id) < ($3, $4)
    AND NOT ${buildUserHiddenSql('answer.author_id', '$1')}
  ORDER BY answer.created_at DESC, answer.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);

const selectUsedId = prepareStatement(
  'SELECT FROM answers WHERE id = $1 UNION ALL SELECT FROM deleted_ids WHERE id = $1',
);

const insertAnswerStatement = prepareStatement(`
  WITH answer AS (
    INSERT INTO answers (id, ask_id, author_id, guest_name, body, source)
    VALUES ($1, $2, $3, $4, $5, $6)
  )
  INSERT INTO answer_tips (answer_id, ask_id, id, position, place_name, place_key, note, url)
  SELECT $1, $2, tip.* FROM jsonb_to_recordset($7)
    AS tip (id uuid, position smallint, "placeName" text, "placeKey" text, note text, url text)`);

export function mapAnswer(publicUrl: string, row: AnswerRow): Answer {
  const { id, askId, authorId, guestName, body, source, tips, createdAt } = row;
  const author = authorId === null ? null : mapUserSummary(publicUrl, row);
  return { id, askId, authorId, author, guestName, body, source, tips, createdAt };
}

/** Does not check visibility. */
export function findAnswerRow(
  database: Queryable,
  answerId: string,
): Promise<AnswerRow | undefined> {
  return database.queryOne(selectAnswer, [answerId]);
}

/** Leaves out answers by hidden users. The caller has checked that the viewer may see the ask. */
export function listAnswerRows(
  database: Queryable,
  viewerId: string,
  askId: string,
  { createdAt, id }: Keyset,
): Promise<AnswerRow[]> {
  return database.query(selectAnswerPage, [viewerId, askId, createdAt, id]);
}

/** True for an existing answer and for a removed one. */
export async function isAnswerIdUsed(database: Queryable, answerId: string): Promise<boolean> {
  return (await database.execute(selectUsedId, [answerId])) > 0;
}

export async function hasAnswers(database: Queryable, askId: string): Promise<boolean> {
  return (await database.execute('SELECT FROM answers WHERE ask_id = $1 LIMIT 1', [askId])) === 1;
}

export async function insertAnswer(
  transaction: Queryable,
  askId: string,
  { id, authorId, guestName, body, source, tips }: AnswerRecord,
): Promise<void> {
  const tipRecords = tips.map((tip, position) => ({
    ...tip,
    position,
    placeKey: createNameKey(tip.placeName),
  }));
  const values = [id, askId, authorId, guestName, body, source, JSON.stringify(tipRecords)];
  await transaction.execute(insertAnswerStatement, values);
}

export async function deleteAnswer(transaction: Queryable, answerId: string): Promise<void> {
  await transaction.execute('DELETE FROM answers WHERE id = $1', [answerId]);
}

import type { NewReport } from '@wayword/contract/report';

import type { Queryable } from '../database';
import { personVisibleSql } from '../people/person-row';
import { buildPostVisibleSql, buildUserHiddenSql } from '../visibility';

export interface OpenReport extends Required<NewReport> {
  createdAt: string;
  reporterHandle: string;
  /** Null for an answer by link and for a subject that no longer exists. */
  authorHandle: string | null;
  subjectText: string;
}

/** For each type, a statement that yields a row if the viewer `$1` may see the subject `$2`. */
const visibleSubjectSql: Record<NewReport['subjectType'], string> = {
  post: `SELECT FROM posts post WHERE id = $2 AND ${buildPostVisibleSql('post', '$1')}`,
  answer: `
    SELECT FROM answers answer JOIN posts ask ON ask.id = answer.ask_id
    WHERE answer.id = $2 AND ${buildPostVisibleSql('ask', '$1')}
      AND NOT ${buildUserHiddenSql('answer.author_id', '$1')}`,
  user: `SELECT FROM users person WHERE id = $2 AND ${personVisibleSql}`,
};

export async function isSubjectVisible(
  database: Queryable,
  viewerId: string,
  { subjectType, subjectId }: NewReport,
): Promise<boolean> {
  return (await database.execute(visibleSubjectSql[subjectType], [viewerId, subjectId])) > 0;
}

/** Returns false if the id is taken. */
export async function insertReport(
  database: Queryable,
  reporterId: string,
  { id, subjectType, subjectId, reason, details = '' }: NewReport,
): Promise<boolean> {
  const rowCount = await database.execute(
    `INSERT INTO reports (id, reporter_id, subject_type, subject_id, reason, details)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [id, reporterId, subjectType, subjectId, reason, details],
  );
  return rowCount === 1;
}

export async function isOwnReport(
  database: Queryable,
  reporterId: string,
  reportId: string,
): Promise<boolean> {
  const statement = 'SELECT FROM reports WHERE id = $1 AND reporter_id = $2';
  return (await database.execute(statement, [reportId, reporterId])) > 0;
}

/** Lists unresolved reports, oldest first, each with its subject's current text. */
export function listOpenReports(database: Queryable): Promise<OpenReport[]> {
  return database.query(
    `SELECT report.id, subject_type AS "subjectType", subject_id AS "subjectId", reason, details,
       report.created_at AS "createdAt", reporter.handle AS "reporterHandle",
       author.handle AS "authorHandle",
       concat_ws(' | ',
         post.title, post.place_name, nullif(post.body, ''),
         (SELECT string_agg(heading || ': ' || body, ' | ' ORDER BY position)
          FROM guide_sections WHERE guide_id = post.id),
         answer.guest_name, nullif(answer.body, ''),
         (SELECT string_agg(concat_ws(' ', place_name || ':', note, url), ' | ' ORDER BY position)
          FROM answer_tips WHERE answer_id = answer.id),
         person.display_name, nullif(person.bio, '')
       ) AS "subjectText"
     FROM reports report
     JOIN users reporter ON reporter.id = report.reporter_id
     LEFT JOIN posts post ON subject_type = 'post' AND post.id = subject_id
     LEFT JOIN answers answer ON subject_type = 'answer' AND answer.id = subject_id
     LEFT JOIN users person ON subject_type = 'user' AND person.id = subject_id
     LEFT JOIN users author ON author.id = coalesce(post.author_id, answer.author_id, person.id)
     WHERE report.resolved_at IS NULL
     ORDER BY report.created_at, report.id`,
  );
}

export async function resolveReports(
  database: Queryable,
  subjectType: NewReport['subjectType'],
  subjectId: string,
): Promise<void> {
  await database.execute(
    `UPDATE reports SET resolved_at = now()
     WHERE subject_type = $1 AND subject_id = $2 AND resolved_at IS NULL`,
    [subjectType, subjectId],
  );
}

/** Returns false if there is no open report with `reportId`. */
export async function dismissReport(database: Queryable, reportId: string): Promise<boolean> {
  const statement = 'UPDATE reports SET resolved_at = now() WHERE id = $1 AND resolved_at IS NULL';
  return (await database.execute(statement, [reportId])) > 0;
}

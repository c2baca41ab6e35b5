import { prepareStatement, type Queryable } from '../database';
import { buildPrefixSql, createMonthLexeme, type LexemeCondition } from './lexemes';

/** A prefix with at most this many completions is replaced by them. */
const MAX_LISTED_COMPLETIONS = 16;
const MAX_COUNTED_COMPLETIONS = 1000;

export interface CountedCondition extends LexemeCondition {
  /** An upper bound on the documents that meet the condition. */
  postCount: number;
}

export interface MonthCount {
  lexeme: string;
  postCount: number;
}

export interface LexemeCounts {
  /** In the order of the requested conditions. */
  conditions: CountedCondition[];
  /** Newest first. */
  months: MonthCount[];
  totalCount: number;
}

interface ConditionRow {
  lexemes: string[] | null;
  lexemeCount: number;
  postCount: number;
}

const selectCounts = prepareStatement(`
  SELECT (
    SELECT coalesce(json_agg(counted ORDER BY position), '[]')
    FROM ROWS FROM (json_to_recordset($1) AS (lexemes text[], prefix text))
      WITH ORDINALITY AS condition (lexemes, prefix, position),
    LATERAL (
      SELECT (array_agg(lexeme))[:${MAX_LISTED_COMPLETIONS}] AS lexemes,
        count(*) AS "lexemeCount", coalesce(sum(post_count), 0) AS "postCount"
      FROM (
        SELECT lexeme, post_count FROM lexemes WHERE lexeme = ANY (condition.lexemes)
        UNION ALL (
          SELECT lexeme, post_count FROM lexemes WHERE ${buildPrefixSql('lexeme', 'condition.prefix')}
          ORDER BY lexeme LIMIT ${MAX_COUNTED_COMPLETIONS}
        )
      ) used
    ) counted
  ) AS conditions, (
    SELECT coalesce(json_agg(month_count), '[]') FROM (
      SELECT lexeme, post_count AS "postCount" FROM lexemes
      WHERE ${buildPrefixSql('lexeme', `'${createMonthLexeme('')}'`)} ORDER BY lexeme DESC
    ) month_count
  ) AS months`);

/** Counts the documents that meet each of `conditions`, and completes their prefixes. */
export async function countLexemes(
  database: Queryable,
  conditions: LexemeCondition[],
): Promise<LexemeCounts> {
  const { months, conditions: rows } = await database.queryRequired<{
    conditions: ConditionRow[];
    months: MonthCount[];
  }>(selectCounts, [JSON.stringify(conditions)]);
  const totalCount = months.reduce((sum, month) => sum + month.postCount, 0);
  return {
    months,
    totalCount,
    conditions: rows.map(({ lexemes, lexemeCount, postCount }, index) => ({
      lexemes: lexemes ?? [],
      ...(lexemeCount > MAX_LISTED_COMPLETIONS && conditions[index]),
      postCount:
        lexemeCount < MAX_COUNTED_COMPLETIONS ? Math.min(postCount, totalCount) : totalCount,
    })),
  };
}

import { prepareStatement, type Queryable } from '../database';
import {
  buildTipSummarySql,
  mainCityKeySql,
  personColumnsSql,
  personVisibleSql,
  type PersonRow,
  type TipSummary,
} from '../people/person-row';
import { formatTsquery } from './lexemes';
import { prepareForPlace, type Place } from './place';
import { createPrefixLexeme } from './profile-document';

export interface FoundPersonRow extends PersonRow {
  tips: TipSummary | null;
}

const matchesNameSql = `(SELECT document @@ $3::tsquery FROM profile_documents WHERE user_id = known.id)`;

function buildIndexMatchesSql(query: string): string {
  return `SELECT user_id FROM (
    SELECT user_id FROM profile_documents WHERE document @@ ${query}::tsquery OFFSET 0
  ) matched LIMIT 30`;
}

// A short prefix matches too many people to rank them all, so the likeliest are looked up apart:
// the exact handle, the viewer's followees, the most followed, and whole words before prefixes.
const selectPeopleByName = prepareStatement(`
  WITH prefix_match AS (${buildIndexMatchesSql('$3')}),
  candidate (id, priority) AS (
    SELECT id, 1 FROM users WHERE handle = $2
    UNION ALL
    SELECT id, priority FROM (
      (SELECT followee_id, 2 FROM follows WHERE follower_id = $1 ORDER BY created_at DESC LIMIT 300)
      UNION ALL
      (SELECT id, 3 FROM users WHERE follower_count > 0 ORDER BY follower_count DESC LIMIT 100)
    ) known (id, priority)
    WHERE EXISTS (SELECT FROM prefix_match) AND ${matchesNameSql}
    UNION ALL SELECT user_id, 3 FROM (${buildIndexMatchesSql('$4')}) word_match
    UNION ALL SELECT user_id, 4 FROM prefix_match
  )
  SELECT ${personColumnsSql}, coalesce(${buildTipSummarySql('$5')}, ${buildTipSummarySql(mainCityKeySql)}) AS tips
  FROM (
    SELECT person.*, priority
    FROM (SELECT id, min(priority) AS priority FROM candidate GROUP BY id) best, LATERAL (
      SELECT * FROM users person WHERE id = best.id AND ${personVisibleSql} OFFSET 0
    ) person
    ORDER BY priority, follower_count DESC, handle LIMIT 5
  ) person
  ORDER BY priority, follower_count DESC, handle`);

const selectPlaceAuthors = prepareForPlace(
  (placeSql) => `
    SELECT ${personColumnsSql}, to_json(summary) AS tips
    FROM (
      SELECT DISTINCT author_id FROM (
        SELECT author_id FROM author_cities WHERE ${placeSql} AND tip_count > 0 AND author_id <> $1
        ORDER BY tip_count DESC LIMIT 8
      ) most_tips
    ) candidate
    JOIN users person ON person.id = candidate.author_id, LATERAL (
      SELECT sum(tip_count) AS "tipCount", min(country) AS country,
        CASE WHEN $2 IS NOT NULL THEN (array_agg(city ORDER BY tip_count DESC))[1] END AS city
      FROM author_cities WHERE author_id = person.id AND ${placeSql}
    ) summary
    WHERE ${personVisibleSql}
    ORDER BY "tipCount" DESC, person.handle LIMIT 3`,
);

interface NameQuery {
  /** The query as a handle, if it is a valid one. */
  handle: string | undefined;
  /** Each must begin a lexeme of the name or handle. */
  prefixes: string[];
  /** The city whose tips are counted for each person who has some there. */
  cityKey: string | null;
}

export function findPeopleByName(
  database: Queryable,
  viewerId: string,
  { handle, prefixes, cityKey }: NameQuery,
): Promise<FoundPersonRow[]> {
  return database.query(selectPeopleByName, [
    viewerId,
    handle,
    formatTsquery(prefixes.map((prefix) => ({ lexemes: [createPrefixLexeme(prefix)] }))),
    formatTsquery(prefixes.map((word) => ({ lexemes: [word] }))),
    cityKey,
  ]);
}

/** The other people with the most public tips in `place`. */
export function findPlaceAuthors(
  database: Queryable,
  viewerId: string,
  place: Place,
): Promise<FoundPersonRow[]> {
  return database.query(selectPlaceAuthors(place), [viewerId, place.cityKey, place.country]);
}

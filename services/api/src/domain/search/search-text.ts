import { searchTextSchema, type SearchPage } from '@wayword/contract/discovery';
import type * as z from 'zod';

import type { Queryable } from '../../postgres/database';
import { fullListingRange, type ListingRow } from '../../postgres/feed/post-page';
import type { LexemeCondition } from '../../postgres/search/lexemes';
import type { Context } from '../context';
import { decodeCursor } from '../cursor';
import { buildPostPage, listingPositionSchema } from '../feed/post-page';
import { listRequiredWords } from './conditions';
import { matchWords } from './match-words';
import { suggestCorrections } from './suggest-corrections';

const positionSchema = listingPositionSchema.extend({
  correctedQuery: searchTextSchema.nullable(),
});
type Position = z.infer<typeof positionSchema>;

interface TextQuery {
  text: string;
  filters: LexemeCondition[];
}

interface TextMatches {
  rows: ListingRow[];
  correctedQuery: string | null;
}

async function readFirstMatches(
  database: Queryable,
  viewerId: string,
  { text, filters }: TextQuery,
): Promise<TextMatches> {
  const words = listRequiredWords(text);
  const isOnlyPunctuation = text !== '' && words.length === 0;
  if (isOnlyPunctuation) return { rows: [], correctedQuery: null };

  const typed = await matchWords(database, viewerId, words, filters);
  if (typed.rows.length > 0) return { rows: typed.rows, correctedQuery: null };

  for (const correctedQuery of await suggestCorrections(
    database,
    viewerId,
    text,
    typed.wordCounts,
  )) {
    const { rows } = await matchWords(
      database,
      viewerId,
      listRequiredWords(correctedQuery),
      filters,
    );
    if (rows.length > 0) return { rows, correctedQuery };
  }
  return { rows: [], correctedQuery: null };
}

async function readNextMatches(
  database: Queryable,
  viewerId: string,
  { text, filters }: TextQuery,
  { correctedQuery, ...before }: Position,
): Promise<TextMatches> {
  const words = listRequiredWords(correctedQuery ?? text);
  const { rows } = await matchWords(database, viewerId, words, filters, {
    ...fullListingRange,
    before,
  });
  return { rows, correctedQuery };
}

/** Matches are newest first. The spelling is corrected only when the typed words find nothing. */
export async function searchText(
  context: Context,
  viewerId: string,
  query: TextQuery,
  cursor: string | undefined,
): Promise<Omit<SearchPage, 'people'>> {
  const { rows, correctedQuery } =
    cursor === undefined
      ? await readFirstMatches(context.database, viewerId, query)
      : await readNextMatches(
          context.database,
          viewerId,
          query,
          decodeCursor(cursor, positionSchema),
        );
  const page = buildPostPage(context, viewerId, rows, ({ sortedAt, listingId }): Position => ({
    sortedAt,
    listingId,
    correctedQuery,
  }));
  return { ...page, correctedQuery };
}

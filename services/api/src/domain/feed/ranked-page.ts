import type { Page } from '@wayword/contract/page';
import type { Post } from '@wayword/contract/post';
import * as z from 'zod';

import { readRankedPosts } from '../../postgres/feed/listings';
import {
  fullListingRange,
  type ListingRange,
  type ListingRow,
} from '../../postgres/feed/post-page';
import { PAGE_QUERY_LIMIT } from '../../postgres/keyset';
import type { Context } from '../context';
import { decodeCursor } from '../cursor';
import { buildPostPage, listingPositionSchema } from './post-page';

const MAX_RANKED_IDS = 100;

const positionSchema = z.object({
  rankedIds: z.array(z.int()).max(MAX_RANKED_IDS),
  maxListingId: z.int(),
  /** How many of `rankedIds` earlier pages have passed. */
  offset: z.int().nonnegative(),
  before: listingPositionSchema.optional(),
});
type Position = z.infer<typeof positionSchema>;

export type Ranking = Pick<Position, 'rankedIds' | 'maxListingId'>;

interface RankedList {
  /** Ranks the best listings. It runs for the first page only. */
  rank(): Promise<Ranking>;
  /** Reads one page of everything else that belongs in the list. */
  readRemainder(range: ListingRange): Promise<ListingRow[]>;
}

async function createFirstPosition(list: RankedList): Promise<Position> {
  const { rankedIds, maxListingId } = await list.rank();
  return { rankedIds: rankedIds.slice(0, MAX_RANKED_IDS), maxListingId, offset: 0 };
}

/**
 * Pages through a ranking and then through the remainder of `list`. The cursor carries the ranking,
 * so new posts and saves neither repeat nor skip a post. Visibility is checked on every page.
 */
export async function readRankedPage(
  context: Context,
  viewerId: string,
  cursor: string | undefined,
  list: RankedList,
): Promise<Page<Post>> {
  const position =
    cursor === undefined ? await createFirstPosition(list) : decodeCursor(cursor, positionSchema);
  const { rankedIds, maxListingId, offset, before = fullListingRange.before } = position;

  const rankedRows = await readRankedPosts(context.database, viewerId, rankedIds.slice(offset));
  const remainderRows =
    rankedRows.length < PAGE_QUERY_LIMIT
      ? await list.readRemainder({ before, maxListingId, excludedIds: rankedIds })
      : [];

  return buildPostPage(
    context,
    viewerId,
    [...rankedRows, ...remainderRows],
    (lastRow): Position => {
      if ('rank' in lastRow) return { ...position, offset: offset + lastRow.rank };
      const { sortedAt, listingId } = lastRow;
      return { ...position, offset: rankedIds.length, before: { sortedAt, listingId } };
    },
  );
}

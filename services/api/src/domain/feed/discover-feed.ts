import type { FeedQuery } from '@wayword/contract/discovery';
import type { Category } from '@wayword/contract/fields';
import type { Page } from '@wayword/contract/page';
import type { Post } from '@wayword/contract/post';

import type { Queryable } from '../../postgres/database';
import { readDiscoverCandidates } from '../../postgres/feed/discover-candidates';
import { readInterests } from '../../postgres/feed/interests';
import { readNewestPosts } from '../../postgres/feed/listings';
import { createFilterMask } from '../../postgres/search/category-mask';
import type { Context } from '../context';
import { listPlaceInterpretations, parseDestination } from '../search/parse-place';
import { rankDiscoverCandidates } from './discover-ranking';
import { readRankedPage, type Ranking } from './ranked-page';

async function rankForViewer(
  database: Queryable,
  viewerId: string,
  category: Category | undefined,
): Promise<Ranking> {
  const { homeCity, trips, saves } = await readInterests(database, viewerId);
  const { candidates, maxListingId } = await readDiscoverCandidates(database, viewerId, {
    filterMask: createFilterMask(category),
    savedCategoryMask: saves.reduce((mask, save) => mask | save.categoryMask, 0),
    tripPlaces: trips.map((trip) => parseDestination(trip.destination, trip.country)),
    homeCityKeys: homeCity
      ? listPlaceInterpretations(homeCity).flatMap((place) => place.cityKey ?? [])
      : [],
  });
  return { rankedIds: rankDiscoverCandidates(candidates, saves), maxListingId };
}

/** A personal ranking, then every other public post: it ends only when all have been shown. */
export function getDiscoverFeed(
  context: Context,
  viewerId: string,
  { category, cursor }: FeedQuery,
): Promise<Page<Post>> {
  return readRankedPage(context, viewerId, cursor, {
    rank: () => rankForViewer(context.database, viewerId, category),
    readRemainder: (range) => readNewestPosts(context.database, viewerId, range, category),
  });
}

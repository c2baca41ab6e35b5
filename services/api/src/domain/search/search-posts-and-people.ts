import type { SearchPage, SearchQuery } from '@wayword/contract/discovery';

import type { Place } from '../../postgres/search/place';
import type { Context } from '../context';
import { browsePlace } from './browse-place';
import { buildFilterConditions } from './conditions';
import { resolvePlace } from './resolve-place';
import { searchPeople } from './search-people';
import { searchText } from './search-text';

async function searchPosts(
  context: Context,
  viewerId: string,
  query: SearchQuery,
  place: Place | undefined,
): Promise<Omit<SearchPage, 'people'>> {
  if (query.place && !place) return { items: [], nextCursor: null, correctedQuery: null };
  if (place && !query.q) {
    return { ...(await browsePlace(context, viewerId, place, query)), correctedQuery: null };
  }
  const filters = buildFilterConditions(query, place);
  return searchText(context, viewerId, { text: query.q ?? '', filters }, query.cursor);
}

/** Every result, correction and count is derived only from what the viewer may see. */
export async function searchPostsAndPeople(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<SearchPage> {
  const resolved = query.place
    ? await resolvePlace(context.database, viewerId, query.place)
    : undefined;
  const [posts, people] = await Promise.all([
    searchPosts(context, viewerId, query, resolved?.place),
    query.cursor === undefined
      ? searchPeople(context, viewerId, query.q ?? '', resolved?.place)
      : [],
  ]);
  return { ...posts, people, correctedPlace: resolved?.correctedName };
}

import type { FeedQuery } from '@wayword/contract/discovery';
import type { Page } from '@wayword/contract/page';
import type { Post } from '@wayword/contract/post';

import { readFollowedTips, readFollowingPosts } from '../../postgres/feed/following';
import type { Context } from '../context';
import { decodeKeyset } from '../cursor';
import { parseDestination } from '../search/parse-place';
import { buildPostPage, getPostKeyset } from './post-page';

/** Every public post of the people whom the viewer follows, newest first, each once. */
export async function getFollowingFeed(
  context: Context,
  viewerId: string,
  { category, cursor }: FeedQuery,
): Promise<Page<Post>> {
  const rows = await readFollowingPosts(context.database, viewerId, decodeKeyset(cursor), category);
  return buildPostPage(context, viewerId, rows, getPostKeyset);
}

/** A single page. `city` is a trip's destination, so it may also name a country. */
export async function listFollowedCityTips(
  context: Context,
  viewerId: string,
  { city, country }: { city: string; country?: string },
): Promise<Page<Post>> {
  const rows = await readFollowedTips(
    context.database,
    viewerId,
    parseDestination(city, country ?? null),
  );
  return { ...buildPostPage(context, viewerId, rows, getPostKeyset), nextCursor: null };
}

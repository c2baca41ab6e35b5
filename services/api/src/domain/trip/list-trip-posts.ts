import { idSchema } from '@wayword/contract/fields';
import type { Page } from '@wayword/contract/page';
import type { PostDetail } from '@wayword/contract/post';

import { readPostDetails } from '../../postgres/posts/post-details';
import { listTripPostIds } from '../../postgres/trips/trip-item-sources';
import { listMemberIds } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { decodeCursor, encodeCursor } from '../cursor';
import { createTripNotFoundError } from './trip-access';

/** Larger than a feed page, because the app reads every page to keep the trip offline. */
const PAGE_SIZE = 50;

/** Membership of a trip opens none of its posts that the viewer could not otherwise see. */
export async function listTripPosts(
  { database, settings }: Context,
  viewerId: string,
  tripId: string,
  cursor: string | undefined,
): Promise<Page<PostDetail>> {
  const afterId = cursor === undefined ? null : decodeCursor(cursor, idSchema);
  const memberIds = await listMemberIds(database, tripId);
  if (!memberIds.includes(viewerId)) throw createTripNotFoundError();

  const postIds = await listTripPostIds(database, viewerId, tripId, {
    afterId,
    limit: PAGE_SIZE + 1,
  });
  const pageIds = postIds.slice(0, PAGE_SIZE);
  return {
    items: await readPostDetails(database, settings.publicUrl, viewerId, pageIds),
    nextCursor: postIds.length > PAGE_SIZE ? encodeCursor(pageIds.at(-1)) : null,
  };
}

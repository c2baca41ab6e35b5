import { instantInputSchema } from '@wayword/contract/fields';
import type { Page } from '@wayword/contract/page';
import type { Post } from '@wayword/contract/post';
import * as z from 'zod';

import { mapPost, type PostRow } from '../../postgres/posts/post-row';
import type { Context } from '../context';
import { buildPageWithCursor } from '../cursor';

export const listingPositionSchema = z.object({ sortedAt: instantInputSchema, listingId: z.int() });

/** The cursor value that `decodeKeyset` reads. */
export function getPostKeyset(row: PostRow): unknown {
  return [row.created_at, row.id];
}

export function buildPostPage<Row extends PostRow>(
  { settings }: Context,
  viewerId: string,
  rows: Row[],
  getCursorValue: (lastRow: Row) => unknown,
): Page<Post> {
  return buildPageWithCursor(
    rows,
    (row) => mapPost(settings.publicUrl, row, viewerId),
    getCursorValue,
  );
}

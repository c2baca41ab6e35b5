import { replacePostPhotos } from '../../postgres/photos/photos';
import { reconcilePublishingPoints } from '../../postgres/points/points';
import { markPostDeleted } from '../../postgres/posts/posts';
import { indexPost } from '../../postgres/search/indexing';
import type { Context } from '../context';
import { releasePhotos } from '../photo/release-photos';
import { lockOwnPost } from './post-access';

/** Deleting erases the post's text and photos and reverses its publishing points, once. */
export function deletePost(context: Context, userId: string, postId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const post = await lockOwnPost(transaction, userId, postId);
    if (post.status === 'deleted') return;
    await markPostDeleted(transaction, postId);
    await reconcilePublishingPoints(transaction, postId);
    await releasePhotos(transaction, await replacePostPhotos(transaction, postId, []));
    await indexPost(transaction, postId);
  });
}

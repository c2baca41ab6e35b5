import type { NewPost } from '@wayword/contract/post-input';

import type { Queryable } from '../../postgres/database';
import { replacePostPhotos } from '../../postgres/photos/photos';
import { reconcilePublishingPoints } from '../../postgres/points/points';
import { upsertAsk } from '../../postgres/posts/asks';
import { replaceGuideSections } from '../../postgres/posts/guide-sections';
import { upsertPost } from '../../postgres/posts/posts';
import { indexPost } from '../../postgres/search/indexing';
import { releasePhotos } from '../photo/release-photos';
import { generateLinkToken } from '../token';
import { resolvePhotos, resolveSections } from './resolve-references';

/**
 * Stores `content` as the whole state of a post that `transaction` has locked. The search index,
 * the author's points and the photos in use change with it.
 */
export async function writePost(
  transaction: Queryable,
  authorId: string,
  content: NewPost,
  revisionId: string,
): Promise<void> {
  const photos = await resolvePhotos(transaction, authorId, content.photoIds ?? [], 'photoIds');
  const sections =
    content.type === 'guide'
      ? await resolveSections(transaction, authorId, content.sections ?? [])
      : [];

  await upsertPost(transaction, { authorId, revisionId, content, photos });
  if (content.type === 'ask') await upsertAsk(transaction, content, generateLinkToken());
  if (content.type === 'guide') await replaceGuideSections(transaction, content.id, sections);
  await reconcilePublishingPoints(transaction, content.id);

  const usedPhotos = [...photos, ...sections.flatMap((section) => section.photos)];
  const usedPhotoIds = usedPhotos.map((photo) => photo.id);
  await releasePhotos(transaction, await replacePostPhotos(transaction, content.id, usedPhotoIds));
  await indexPost(transaction, content.id);
}

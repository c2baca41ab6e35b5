import type { GuideSectionInput } from '@wayword/contract/post-input';

import type { StoredPhoto } from '../../media/photo-url';
import type { Queryable } from '../../postgres/database';
import { isDeletedId } from '../../postgres/deleted-ids';
import { lockOwnPhotos } from '../../postgres/photos/photos';
import type { SectionRecord } from '../../postgres/posts/guide-sections';
import { findOwnTipIds } from '../../postgres/posts/posts';
import { createFieldError } from '../domain-error';

/**
 * A post uses only its author's photos. One that was deleted in the meantime, from another device,
 * is left out, so that the post's text is still saved.
 */
export async function resolvePhotos(
  transaction: Queryable,
  authorId: string,
  photoIds: string[],
  fieldPath: string,
): Promise<StoredPhoto[]> {
  const ownPhotos = await lockOwnPhotos(transaction, authorId, photoIds);
  const photos: StoredPhoto[] = [];
  for (const photoId of new Set(photoIds)) {
    const photo = ownPhotos.find(({ id }) => id === photoId);
    if (photo) {
      photos.push(photo);
    } else if (!(await isDeletedId(transaction, photoId))) {
      throw createFieldError(fieldPath, 'One of the photos isn’t available. Add it again.');
    }
  }
  return photos;
}

/** A section links only to a tip by the guide's author. */
export async function resolveSections(
  transaction: Queryable,
  authorId: string,
  sections: GuideSectionInput[],
): Promise<SectionRecord[]> {
  const tipIds = sections.flatMap((section) => section.tipId ?? []);
  const ownTipIds = await findOwnTipIds(transaction, authorId, tipIds);
  const records: SectionRecord[] = [];
  for (const [position, { photoIds = [], ...section }] of sections.entries()) {
    const fieldPath = `sections.${position}`;
    if (section.tipId && !ownTipIds.has(section.tipId)) {
      throw createFieldError(`${fieldPath}.tipId`, 'A section can only link to one of your tips.');
    }
    const photos = await resolvePhotos(transaction, authorId, photoIds, `${fieldPath}.photoIds`);
    records.push({ ...section, position, photos });
  }
  return records;
}

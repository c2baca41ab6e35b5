import type { Photo } from '@wayword/contract/photo';
import type { PostDetail } from '@wayword/contract/post';

/** The post's own photos and those of its sections. */
export function listPostPhotos(post: PostDetail): Photo[] {
  return [...post.photos, ...post.sections.flatMap((section) => section.photos)];
}

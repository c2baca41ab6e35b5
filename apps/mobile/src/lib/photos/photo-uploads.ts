import type { Photo } from '@wayword/contract/photo';
import type { PostDetail } from '@wayword/contract/post';

import { enqueueWrite } from '../outbox/op-storage';
import { listPostPhotos } from '../posts/post-photos';
import type { Services } from '../runtime/services';
import { openLocalPhotos } from './local-photos';

/** Queues an upload of each photo of `post` that has a local file, except `skippedPhotos`. */
export function enqueuePhotoUploads(
  services: Services,
  post: PostDetail,
  skippedPhotos: Photo[] = [],
): void {
  const localPhotos = openLocalPhotos(services);
  for (const { id } of listPostPhotos(post)) {
    if (!localPhotos.read(id)?.hasFile || skippedPhotos.some((photo) => photo.id === id)) continue;
    enqueueWrite(services, { kind: 'uploadPhoto', payload: { postId: post.id, photoId: id } });
  }
}

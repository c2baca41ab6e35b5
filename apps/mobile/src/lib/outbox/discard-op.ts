import type { PostChanges } from '@wayword/contract/post-input';

import { listPostPhotos } from '../posts/post-photos';
import { buildEditedPost } from '../posts/post-preview';
import type { Services } from '../runtime/services';
import { findDependentOps } from './op-dependencies';
import { removeOp, saveOp } from './op-storage';
import { getSubjectIds, isPostSave, type PendingOp } from './pending-op';

function omitPhoto<Fields extends PostChanges>(fields: Fields, photoId: string): Fields {
  const omitId = (ids?: string[]): string[] | undefined => ids?.filter((id) => id !== photoId);
  return {
    ...fields,
    photoIds: omitId(fields.photoIds),
    sections: fields.sections?.map((section) => ({ ...section, photoIds: omitId(section.photoIds) })),
  };
}

/** The post is still saved, without the photo. */
function detachPhoto(services: Services, op: PendingOp, photoId: string): void {
  if (op.kind === 'createPost') {
    const input = omitPhoto(op.payload.input, photoId);
    const preview = buildEditedPost(services, op.payload.preview, input);
    saveOp(services, { ...op, payload: { ...op.payload, input, preview } });
  } else if (op.kind === 'editPost') {
    const changes = omitPhoto(op.payload.changes, photoId);
    const preview = buildEditedPost(services, op.payload.preview, changes);
    saveOp(services, { ...op, payload: { ...op.payload, changes, preview } });
  }
}

/** Removes the uploads of photos that no queued save holds any more. */
export function removeOrphanedUploads(services: Services): void {
  const ops = services.store.getState().outbox;
  const photos = ops.filter(isPostSave).flatMap((op) => listPostPhotos(op.payload.preview));
  for (const op of ops) {
    if (op.kind !== 'uploadPhoto' || photos.some(({ id }) => id === op.payload.photoId)) continue;
    removeOp(services, op.id);
  }
}

/** Removes the op and those that depend on it. Screens then show the server's state again. */
export function discardOp(services: Services, opId: string): void {
  const ops = services.store.getState().outbox;
  const op = ops.find(({ id }) => id === opId);
  if (!op) return;

  // Last to first, so that no op is ever stored without one that it depends on.
  for (const dependentOp of findDependentOps(ops, op).reverse()) {
    if (op.kind === 'uploadPhoto') detachPhoto(services, dependentOp, op.payload.photoId);
    else removeOp(services, dependentOp.id);
  }
  removeOp(services, opId);
  removeOrphanedUploads(services);
}

/** Lets a "not synced" thing be deleted: its deletion would otherwise wait for its creation. */
export function discardFailedOps(services: Services, subjectId: string): void {
  for (const op of services.store.getState().outbox) {
    if (op.failure && getSubjectIds(op).every((id) => id === subjectId)) discardOp(services, op.id);
  }
}

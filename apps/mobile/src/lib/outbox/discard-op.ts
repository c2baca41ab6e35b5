import type { PostChanges } from '@wayword/contract/post-input';

import { listPostPhotos } from '../posts/post-photos';
import { buildEditedPost } from '../posts/post-preview';
import type { Services } from '../runtime/services';
import { findDependentOps } from './op-dependencies';
import { readOp, removeOp, saveOp } from './op-storage';
import { getSubjectIds, isPostSave, type PendingOp } from './pending-op';

function omitPhoto<Fields extends PostChanges>(fields: Fields, photoId: string): Fields {
  const omitId = (ids?: string[]): string[] | undefined => ids?.filter((id) => id !== photoId);
  return {
    ...fields,
    photoIds: omitId(fields.photoIds),
    sections: fields.sections?.map((section) => ({
      ...section,
      photoIds: omitId(section.photoIds),
    })),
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

/**
 * Discards the unsent and refused ops of a record that is about to be deleted. One that the server
 * may have received is sent again instead: a create that arrived after the deletion would recreate the record, unless the server has seen it and then deleted it.
 */
export function prepareDeletion(services: Services, subjectId: string): void {
  for (const queuedOp of services.store.getState().outbox) {
    if (getSubjectIds(queuedOp).some((id) => id !== subjectId)) continue;
    const op = readOp(services, queuedOp.id);
    // Undo takes a removed item's picture from the server, so an unsent item is still sent.
    if (!op || (op.kind === 'addItems' && !op.failure)) continue;
    if (!op.mayBeApplied) discardOp(services, op.id);
    else if (op.failure) saveOp(services, { ...op, attempts: 0, failure: undefined });
  }
}

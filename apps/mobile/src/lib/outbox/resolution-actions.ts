import { textLimits } from '@wayword/contract/limits';
import { newPostSchema } from '@wayword/contract/post-input';
import { truncateText } from '@wayword/contract/text';

import { parseInput } from '../api/api-error';
import { enqueuePhotoUploads } from '../photos/photo-uploads';
import { listPostPhotos } from '../posts/post-photos';
import { buildNewPost, toPostFields } from '../posts/post-preview';
import type { Services } from '../runtime/services';
import { editItem, restoreItem } from '../trips/item-actions';
import { requireTrip } from '../trips/trip-selectors';
import { discardOp } from './discard-op';
import { enqueueWrite, readOp, removeOp, saveOp } from './op-storage';
import { EDIT_CONFLICT, isPostSave, type PendingOp } from './pending-op';

const COPY_SUFFIX = ' (copy)';

/** Adds a removed item again, once, with all of the user's pending edits of it. */
function restoreEditedItem(services: Services, op: PendingOp<'editItem'>): void {
  const { tripId, item } = op.payload;
  const edits = services.store
    .getState()
    .outbox.filter((other) => other.kind === 'editItem')
    .filter((edit) => edit.payload.item.id === item.id);
  const editedItem = edits.reduce((result, edit) => ({ ...result, ...edit.payload.changes }), item);
  restoreItem(services, tripId, editedItem);
  for (const edit of edits) removeOp(services, edit.id);
}

/** Gives a "not synced" change five new attempts. */
export function retryChange(services: Services, changeId: string): void {
  const op = readOp(services, changeId);
  if (!op?.failure) return;
  // The server deletes an upload that no post has used for 30 days.
  if (isPostSave(op)) enqueuePhotoUploads(services, op.payload.preview);
  saveOp(services, { ...op, attempts: 0, failure: undefined });
}

export function discardChange(services: Services, changeId: string): void {
  discardOp(services, changeId);
}

/** Makes an item edit that lost, or whose item was removed, again as a new edit. */
export function applyChangeAgain(services: Services, changeId: string): void {
  const op = readOp(services, changeId);
  if (op?.kind !== 'editItem') return;
  const { tripId, item, changes } = op.payload;
  const { items } = requireTrip(services.store.getState(), tripId);

  if (op.failure?.code === 'item_removed' || !items.some(({ id }) => id === item.id)) {
    restoreEditedItem(services, op);
  } else if (op.failure?.code === EDIT_CONFLICT) {
    editItem(services, tripId, item.id, changes);
    removeOp(services, changeId);
  }
}

/** Saves the user's version of a refused guide as a new draft, and returns the draft's id. */
export function keepChangeAsCopy(services: Services, changeId: string): string | undefined {
  const op = readOp(services, changeId);
  if (op?.kind !== 'editPost') return undefined;
  const { createId } = services.adapters;
  const saves = services.store.getState().outbox.filter(isPostSave);
  const lastSave = saves.filter((save) => save.payload.postId === op.payload.postId).pop() ?? op;

  const guide = toPostFields(lastSave.payload.preview);
  const title = truncateText(guide.title || 'Guide', textLimits.title - COPY_SUFFIX.length);
  const input = parseInput(newPostSchema, {
    ...guide,
    id: createId(),
    status: 'draft',
    title: title + COPY_SUFFIX,
    sections: guide.sections.map((section) => ({ ...section, id: createId() })),
  });
  const preview = buildNewPost(services, input, listPostPhotos(lastSave.payload.preview));
  enqueueWrite(services, { kind: 'createPost', payload: { postId: input.id, input, preview } });
  discardOp(services, changeId);
  return input.id;
}

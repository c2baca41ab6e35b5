import { getPostHeading } from '@wayword/contract/post';
import {
  newPostSchema,
  postChangesSchema,
  type NewPost,
  type PostChanges,
} from '@wayword/contract/post-input';

import { createRefusal, parseInput } from '../api/api-error';
import { filterFields } from '../changed-fields';
import { prepareDeletion, removeOrphanedUploads } from '../outbox/discard-op';
import { enqueueWrite, readOp, saveOp } from '../outbox/op-storage';
import { isPostSave, type PendingOp } from '../outbox/pending-op';
import { enqueuePhotoUploads } from '../photos/photo-uploads';
import type { Services } from '../runtime/services';
import { findCachedPost, toPostDetail } from './cached-posts';
import { listPostPhotos } from './post-photos';
import { buildEditedPost, buildNewPost, toPostFields } from './post-preview';

type WithOptionalId<Input> = Input extends unknown ? Omit<Input, 'id'> & { id?: string } : never;
type PostSave = PendingOp<'createPost' | 'editPost'>;

export type PostInput = WithOptionalId<NewPost>;

function listQueuedSaves({ store }: Services, postId: string): PostSave[] {
  const saves = store.getState().outbox.filter(isPostSave);
  return saves.filter((op) => op.payload.postId === postId);
}

/** The post's last queued save, ready to be sent afresh, if the server cannot have applied it. */
function findUnappliedSave(services: Services, postId: string): PostSave | undefined {
  const lastSave = listQueuedSaves(services, postId).pop();
  const op = lastSave && readOp(services, lastSave.id);
  if (!op || !isPostSave(op) || op.mayBeApplied) return undefined;
  // Further edits may fix an invalid post, but they do not resolve a conflict.
  const failure = op.failure?.code === 'guide_conflict' ? op.failure : undefined;
  return { ...op, failure, attempts: 0 };
}

export function createPost(services: Services, fields: PostInput): string {
  const postId = fields.id ?? services.adapters.createId();
  const input = parseInput(newPostSchema, { ...fields, id: postId });
  const preview = buildNewPost(services, input);
  enqueuePhotoUploads(services, preview);
  enqueueWrite(services, { kind: 'createPost', payload: { postId, input, preview } });
  return postId;
}

/**
 * Merges the edit into the post's unsent save if there is one, so autosave queues one request.
 * Returns the post's new `revisionId`. An editor passes the revision that its form is based on as
 * `baseRevisionId`, so that it cannot overwrite a version that was fetched after it opened.
 */
export function editPost(services: Services, postId: string, fields: PostChanges): string {
  const cachedPost = findCachedPost(services.store.getState(), postId);
  const post = cachedPost && toPostDetail(cachedPost);
  if (!post) throw createRefusal('not_found', 'This post isn’t available any more.');

  const { baseRevisionId = post.revisionId, ...values } = parseInput(postChangesSchema, fields);
  const op = findUnappliedSave(services, postId);
  // A create cannot close an ask.
  const isMergedIntoCreate = op?.kind === 'createPost' && values.closed === undefined;
  const revisionId = isMergedIntoCreate ? postId : services.adapters.createId();
  const edit = { ...filterFields(values), revisionId };
  const preview = buildEditedPost(services, post, edit);
  const input = parseInput(newPostSchema, toPostFields(preview));

  const queuedPreviews = listQueuedSaves(services, postId).map((save) => save.payload.preview);
  enqueuePhotoUploads(services, preview, queuedPreviews.flatMap(listPostPhotos));
  if (isMergedIntoCreate) {
    saveOp(services, { ...op, payload: { postId, input, preview } });
  } else if (op?.kind === 'editPost') {
    const changes = { ...op.payload.changes, ...edit };
    saveOp(services, { ...op, payload: { postId, changes, preview } });
  } else {
    const changes = { ...edit, baseRevisionId };
    enqueueWrite(services, { kind: 'editPost', payload: { postId, changes, preview } });
  }
  removeOrphanedUploads(services);
  return revisionId;
}

/** A post that is written and deleted offline is never published. */
export function deletePost(services: Services, postId: string): void {
  const post = findCachedPost(services.store.getState(), postId);
  prepareDeletion(services, postId);
  const heading = post ? getPostHeading(post) : '';
  enqueueWrite(services, { kind: 'deletePost', payload: { postId, heading } });
}

import { listPostPhotos } from '../posts/post-photos';
import { getParentId, getSubjectIds, type OpKind, type PendingOp } from './pending-op';

const creatingKinds: OpKind[] = [
  'createTrip',
  'addItems',
  'createPost',
  'createAnswer',
  'uploadPhoto',
];

function getCreatedIds(op: PendingOp): string[] {
  if (op.kind === 'editPost') return [op.payload.preview.revisionId];
  return creatingKinds.includes(op.kind) ? getSubjectIds(op) : [];
}

/** The ids of the records that must exist on the server before `op` is sent. */
function getRequiredIds({ kind, payload }: PendingOp): (string | null | undefined)[] {
  switch (kind) {
    case 'editTrip':
    case 'deleteTrip':
    case 'leaveTrip':
      return [payload.tripId];
    case 'addItems':
      return [
        payload.tripId,
        ...payload.inputs.flatMap((input) => [input.sourceId, input.restoresItemId]),
      ];
    case 'editItem':
    case 'removeItem':
      return [payload.tripId, payload.item.id];
    case 'createPost':
    case 'editPost':
      return [
        ...(kind === 'editPost' ? [payload.postId, payload.changes.baseRevisionId] : []),
        ...listPostPhotos(payload.preview).map((photo) => photo.id),
        ...payload.preview.sections.map((section) => section.tipId),
      ];
    case 'deletePost':
      return [payload.postId];
    case 'createAnswer':
      return [payload.askId];
    case 'createTrip':
    case 'setFollowing':
    case 'uploadPhoto':
      return [];
  }
}

function requiresAny(op: PendingOp, ids: Set<string>): boolean {
  return getRequiredIds(op).some((id) => id && ids.has(id));
}

function changesTripDates(op: PendingOp): boolean {
  return op.kind === 'editTrip' && 'startDate' in op.payload.changes;
}

function setsItemDay(op: PendingOp): boolean {
  if (op.kind === 'addItems') return op.payload.inputs.some((input) => input.day);
  return op.kind === 'editItem' && Boolean(op.payload.changes.day);
}

/** Whether sending `op` before `earlierOp` could change the result. */
function mustFollow(op: PendingOp, earlierOp: PendingOp): boolean {
  if (getParentId(op) !== getParentId(earlierOp)) return false;
  // The server takes an item off a day that lies outside the dates it knows.
  if (changesTripDates(earlierOp) && setsItemDay(op)) return true;
  // A later write to the same subject supersedes a failed one instead of waiting for it.
  if (earlierOp.failure) return false;
  if (op.kind === 'leaveTrip' || op.kind === 'deleteTrip') return true;
  const earlierSubjectIds = new Set(getSubjectIds(earlierOp));
  // Undo reuses the removed item's source and picture, so the removal goes first.
  if (earlierOp.kind === 'removeItem') return requiresAny(op, earlierSubjectIds);
  return getSubjectIds(op).some((id) => earlierSubjectIds.has(id));
}

/** The first op in queue order that has not failed, is due, and depends on no other op. */
export function findSendableOp(
  ops: PendingOp[],
  isDue: (op: PendingOp) => boolean,
): PendingOp | undefined {
  const uncreatedIds = new Set(ops.flatMap(getCreatedIds));
  return ops.find(
    (op, index) =>
      !op.failure &&
      isDue(op) &&
      !requiresAny(op, uncreatedIds) &&
      !ops.slice(0, index).some((earlierOp) => mustFollow(op, earlierOp)),
  );
}

/** The ops of the same trip or post that can never succeed without `op`, in queue order. */
export function findDependentOps(ops: PendingOp[], op: PendingOp): PendingOp[] {
  const missingIds = new Set(getCreatedIds(op));
  if (missingIds.size === 0) return [];
  const dependentOps: PendingOp[] = [];
  for (const other of ops) {
    if (getParentId(other) !== getParentId(op) || !requiresAny(other, missingIds)) continue;
    dependentOps.push(other);
    for (const id of getCreatedIds(other)) missingIds.add(id);
  }
  return dependentOps;
}

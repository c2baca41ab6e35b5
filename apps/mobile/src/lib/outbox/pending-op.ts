import type { Answer, NewAnswer } from '@wayword/contract/answer';
import type { PostDetail } from '@wayword/contract/post';
import type { NewPost, PostChanges } from '@wayword/contract/post-input';
import type { NewTrip, Trip, TripChanges } from '@wayword/contract/trip';
import type { ItemChanges, NewItem, TripItem } from '@wayword/contract/trip-item';
import type { UserSummary } from '@wayword/contract/user';

type TripReference = { tripId: string; tripTitle: string };

/** A `preview` is what screens show until the server has replied. */
type Payloads = {
  createTrip: TripReference & { input: NewTrip; preview: Trip };
  editTrip: TripReference & { changes: TripChanges };
  deleteTrip: TripReference;
  leaveTrip: TripReference & { userId: string };
  addItems: TripReference & { inputs: NewItem[]; previews: TripItem[] };
  editItem: TripReference & {
    /** The item as its editor saw it, from which it can be added again after a removal. */
    item: TripItem;
    changes: ItemChanges;
    updatedAt: string;
    /** The first `updatedAt`, once the edit has been restamped. */
    editedAt?: string;
  };
  removeItem: TripReference & { item: TripItem };
  createPost: { postId: string; input: NewPost; preview: PostDetail };
  editPost: { postId: string; changes: PostChanges; preview: PostDetail };
  deletePost: { postId: string; heading: string };
  createAnswer: { askId: string; input: NewAnswer; preview: Answer };
  setFollowing: { user: UserSummary; isFollowing: boolean };
  uploadPhoto: { postId: string; photoId: string };
};

export type OpKind = keyof Payloads;

export type Write<Kind extends OpKind = OpKind> = {
  [Each in Kind]: { kind: Each; payload: Payloads[Each] };
}[Kind];

/** The failure code of an item edit that lost to a later edit of the same field. */
export const EDIT_CONFLICT = 'edit_conflict';

export type PendingOp<Kind extends OpKind = OpKind> = Write<Kind> & {
  id: string;
  /** Orders the queue. */
  sequence: number;
  createdAt: string;
  /** Failed requests made while the server was reachable. */
  attempts: number;
  /** True from the op's first send, unless the server has refused it since. */
  mayBeApplied: boolean;
  /** Set when the op is "not synced": it waits for the user and is not sent. */
  failure?: { code: string; message: string };
};

const deletionKinds: OpKind[] = ['deleteTrip', 'leaveTrip', 'removeItem', 'deletePost'];

/** An edit that lost is not shown over the winner, and a failed deletion shows its subject. */
export function isOverlaid(op: PendingOp): boolean {
  if (!op.failure) return true;
  return op.failure.code !== EDIT_CONFLICT && !deletionKinds.includes(op.kind);
}

/** The ids of the records that `write` creates, changes or deletes. */
export function getSubjectIds({ kind, payload }: Write): string[] {
  switch (kind) {
    case 'createTrip':
    case 'editTrip':
    case 'deleteTrip':
    case 'leaveTrip':
      return [payload.tripId];
    case 'addItems':
      return payload.inputs.map((input) => input.id);
    case 'editItem':
    case 'removeItem':
      return [payload.item.id];
    case 'createPost':
    case 'editPost':
    case 'deletePost':
      return [payload.postId];
    case 'createAnswer':
      return [payload.input.id, ...payload.input.tips.map((tip) => tip.id)];
    case 'setFollowing':
      return [payload.user.id];
    case 'uploadPhoto':
      return [payload.photoId];
  }
}

/** The trip or post that `write` belongs to. */
export function getParentId({ payload }: Write): string | undefined {
  if ('tripId' in payload) return payload.tripId;
  return 'postId' in payload ? payload.postId : undefined;
}

export function isPostSave(op: PendingOp): op is PendingOp<'createPost' | 'editPost'> {
  return op.kind === 'createPost' || op.kind === 'editPost';
}

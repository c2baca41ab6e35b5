import type { TripItem } from '@wayword/contract/trip-item';

import { catchErrorCodes } from '../api/api-error';
import type { OperationReply } from '../api/operation-types';
import { uploadLocalPhoto } from '../photos/local-photos';
import type { Services } from '../runtime/services';
import type { ServerChange } from '../store/server-change';
import type { Write } from './pending-op';

export type OpReply = {
  change?: ServerChange;
  /** Set when the server did not apply an item edit. */
  rejection?: OperationReply<'editItem'>;
};

/** A deletion whose subject no longer exists has succeeded. */
async function sendDeletion(request: Promise<unknown>): Promise<void> {
  await catchErrorCodes(request, ['not_found', 'item_removed']);
}

/** Returns the items that exist. A replayed one may have been removed since its first send. */
async function sendNewItems({ callApi }: Services, write: Write<'addItems'>): Promise<TripItem[]> {
  const { tripId, inputs } = write.payload;
  const path = { id: tripId };
  const [input] = inputs;
  if (input && inputs.length === 1) {
    const item = await catchErrorCodes(callApi('addItem', { path, body: input }), ['item_removed']);
    return item ? [item] : [];
  }
  return (await callApi('addItems', { path, body: { items: inputs } })).items;
}

/** Makes the request for one write. Each request is safe to repeat. */
export async function sendOp(services: Services, write: Write): Promise<OpReply> {
  const { callApi } = services;
  switch (write.kind) {
    case 'createTrip': {
      const trip = await callApi('createTrip', { body: write.payload.input });
      return { change: { kind: 'trip', tripId: trip.id, trip } };
    }
    case 'editTrip': {
      const { tripId, changes } = write.payload;
      const trip = await callApi('updateTrip', { path: { id: tripId }, body: changes });
      return { change: { kind: 'trip', tripId, trip } };
    }
    case 'deleteTrip': {
      const { tripId } = write.payload;
      await sendDeletion(callApi('deleteTrip', { path: { id: tripId } }));
      return { change: { kind: 'trip', tripId, trip: null } };
    }
    case 'leaveTrip': {
      const { tripId, userId } = write.payload;
      await sendDeletion(callApi('removeMember', { path: { id: tripId, userId } }));
      return { change: { kind: 'trip', tripId, trip: null } };
    }
    case 'addItems': {
      const { tripId, inputs } = write.payload;
      const items = await sendNewItems(services, write);
      const existingIds = new Set(items.map((item) => item.id));
      const removedItemIds = inputs.map(({ id }) => id).filter((id) => !existingIds.has(id));
      return { change: { kind: 'items', tripId, items, removedItemIds } };
    }
    case 'editItem': {
      const { tripId, item, changes, updatedAt, editedAt } = write.payload;
      const result = await callApi('editItem', {
        path: { id: tripId, itemId: item.id },
        body: { ...changes, updatedAt, editedAt },
      });
      return {
        change: { kind: 'items', tripId, items: [result.item], removedItemIds: [] },
        rejection: result.applied ? undefined : result,
      };
    }
    case 'removeItem': {
      const { tripId, item } = write.payload;
      await sendDeletion(callApi('removeItem', { path: { id: tripId, itemId: item.id } }));
      return { change: { kind: 'items', tripId, items: [], removedItemIds: [item.id] } };
    }
    case 'createPost': {
      const post = await callApi('createPost', { body: write.payload.input });
      return { change: { kind: 'post', id: post.id, post } };
    }
    case 'editPost': {
      const { postId, changes } = write.payload;
      const post = await callApi('updatePost', { path: { id: postId }, body: changes });
      return { change: { kind: 'post', id: postId, post } };
    }
    case 'deletePost': {
      const { postId } = write.payload;
      await sendDeletion(callApi('deletePost', { path: { id: postId } }));
      return { change: { kind: 'post', id: postId, post: null } };
    }
    case 'createAnswer': {
      const { askId, input } = write.payload;
      const answer = await callApi('createAnswer', { path: { id: askId }, body: input });
      return { change: { kind: 'answer', id: answer.id, answer } };
    }
    case 'setFollowing': {
      const { user, isFollowing } = write.payload;
      const path = { id: user.id };
      if (isFollowing) await callApi('followUser', { path });
      else await sendDeletion(callApi('unfollowUser', { path }));
      return { change: { kind: 'follow', id: user.id, user, isFollowing } };
    }
    case 'uploadPhoto':
      await uploadLocalPhoto(services, write.payload.photoId);
      return {};
  }
}

import { buildItemFields } from '@wayword/contract/item-creation';
import { mergeItemEdit } from '@wayword/contract/item-merge';
import { getLastPosition } from '@wayword/contract/item-position';
import type { NewItem } from '@wayword/contract/trip-item';

import {
  RequestError,
  type HandlerInput,
  type Handlers,
  type StoredItem,
  type StoredTrip,
} from './state';
import { buildItemView, findSource, requireTrip } from './trip-views';

const ITEM_REMOVED_MESSAGE = 'This was removed from the trip.';

function publishItemChange(
  { state, userId }: HandlerInput,
  trip: StoredTrip,
  itemId: string | null,
) {
  const event = { type: 'trip.item.changed', tripId: trip.id, itemId, actorId: userId } as const;
  state.realtime.emit(trip.memberIds, event);
}

function requireItem(trip: StoredTrip, itemId: string) {
  const item = trip.items.get(itemId);
  if (!item) throw new RequestError('not_found');
  return item;
}

function buildStoredItem(input: HandlerInput, trip: StoredTrip, newItem: NewItem): StoredItem {
  const { state, userId } = input;
  const restoredItem = trip.items.get(newItem.restoresItemId!);
  const defaults = restoredItem ?? findSource(input, newItem)?.defaults;
  if (newItem.sourceId && !defaults)
    throw new RequestError('not_found', 'That tip isn’t available.');

  const lastPosition = getLastPosition([...trip.items.values()]);
  const [updatedAt] = [newItem.updatedAt, state.getInstant()].sort();
  return {
    ...buildItemFields({ ...newItem, updatedAt: updatedAt! }, { trip, lastPosition, defaults }),
    tripId: trip.id,
    addedBy: restoredItem ? restoredItem.addedBy : userId,
    source: null,
    imageUrl: state.photos.get(newItem.photoId!)?.cardUrl ?? restoredItem?.imageUrl ?? null,
    fieldEditedAt: {},
    titleEditedBy: userId,
    noteEditedBy: userId,
    isRemoved: false,
  };
}

/** Adds all of `newItems` or none, and returns those that have not been removed since. */
function addItems(input: HandlerInput, newItems: NewItem[]) {
  const trip = requireTrip(input);
  const items = new Map(trip.items);
  for (const newItem of newItems) {
    if (!items.has(newItem.id))
      items.set(newItem.id, buildStoredItem(input, { ...trip, items }, newItem));
  }
  if (items.size > trip.items.size) publishItemChange(input, trip, null);
  trip.items = items;
  return newItems
    .map(({ id }) => buildItemView(input, items.get(id)!))
    .filter((item) => !item.isRemoved);
}

export const itemHandlers: Handlers = {
  addItem(input) {
    const [item] = addItems(input, [input.body]);
    if (!item) throw new RequestError('item_removed', ITEM_REMOVED_MESSAGE);
    return item;
  },
  addItems: (input) => ({ items: addItems(input, input.body.items), nextCursor: null }),
  editItem(input) {
    const { state, userId, params, body } = input;
    const trip = requireTrip(input);
    const item = requireItem(trip, params.itemId);
    if (item.isRemoved) throw new RequestError('item_removed', ITEM_REMOVED_MESSAGE);

    const result = mergeItemEdit(item, body, { editorId: userId, now: state.getInstant() });
    trip.items.set(item.id, result.item);
    if (result.applied) publishItemChange(input, trip, item.id);
    return { ...result, item: buildItemView(input, result.item) };
  },
  removeItem(input) {
    const trip = requireTrip(input);
    requireItem(trip, input.params.itemId).isRemoved = true;
    publishItemChange(input, trip, input.params.itemId);
    return { item: null, applied: true };
  },
};

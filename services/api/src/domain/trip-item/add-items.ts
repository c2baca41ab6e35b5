import { getLastPosition, respaceItems } from '@wayword/contract/item-position';
import { countLimits } from '@wayword/contract/limits';
import { TRIP_FULL_MESSAGE, type NewItem, type TripItem } from '@wayword/contract/trip-item';

import type { Queryable } from '../../postgres/database';
import {
  insertItems,
  listItemPlacements,
  listItems,
  listUsedItemIds,
  updateItemPositions,
} from '../../postgres/trips/trip-items';
import type { LockedTrip } from '../../postgres/trips/trips';
import type { Context } from '../context';
import { createFieldError, createIdConflictError } from '../domain-error';
import { requestItemPreview } from '../link-preview/fill-item-preview';
import { recordSaves } from '../points/record-saves';
import { lockTripAsMember } from '../trip/trip-access';
import { buildNewItems, listSourceIds } from './build-new-items';
import { createItemRemovedError } from './item-errors';
import { notifyItemChange } from './notify-item-change';

/** Drops the inputs whose id the trip has or had, and repeats within `inputs`. */
async function excludeReplays(
  transaction: Queryable,
  tripId: string,
  inputs: NewItem[],
): Promise<NewItem[]> {
  const inputsById = new Map(inputs.map((input) => [input.id, input]));
  for (const used of await listUsedItemIds(transaction, [...inputsById.keys()])) {
    if (used.tripId !== null && used.tripId !== tripId) {
      throw createIdConflictError();
    }
    inputsById.delete(used.id);
  }
  return [...inputsById.values()];
}

/** Returns how many items it inserted or re-spaced. */
async function storeItems(
  transaction: Queryable,
  userId: string,
  trip: LockedTrip,
  inputs: NewItem[],
): Promise<number> {
  const placements = await listItemPlacements(transaction, trip.id);
  if (placements.length + inputs.length > countLimits.tripItems) {
    throw createFieldError('items', TRIP_FULL_MESSAGE, 'limit_reached');
  }
  const lastPosition = getLastPosition(placements);
  const items = await buildNewItems(transaction, { userId, trip, lastPosition }, inputs);
  await insertItems(transaction, trip.id, items);
  const respacedItems = respaceItems([...placements, ...items]);
  await updateItemPositions(transaction, respacedItems);

  for (const item of items) {
    if (item.needsPreview) await requestItemPreview(transaction, item.id);
  }
  const savedItems = items.filter((item) => !item.isRestored);
  await recordSaves(transaction, userId, {
    postIds: listSourceIds(savedItems, 'post'),
    answerTipIds: listSourceIds(savedItems, 'answerTip'),
  });
  return items.length + respacedItems.length;
}

/**
 * Adds all of `inputs` or none. A repeated id inserts nothing and awards no points: the
 * result holds that item as it is now, or omits it if it was removed.
 */
export async function addItems(
  context: Context,
  userId: string,
  tripId: string,
  inputs: NewItem[],
): Promise<TripItem[]> {
  const { database, settings } = context;
  await database.transaction(async (transaction) => {
    const trip = await lockTripAsMember(transaction, userId, tripId);
    const newInputs = await excludeReplays(transaction, tripId, inputs);
    const [firstInput] = newInputs;
    if (!firstInput) return;
    const changeCount = await storeItems(transaction, userId, trip, newInputs);
    const itemId = changeCount === 1 ? firstInput.id : null;
    await notifyItemChange(context, transaction, trip, { actorId: userId, itemId });
  });
  const itemIds = inputs.map((input) => input.id);
  return listItems(database, settings.publicUrl, userId, tripId, itemIds);
}

export async function addItem(
  context: Context,
  userId: string,
  tripId: string,
  input: NewItem,
): Promise<TripItem> {
  const [item] = await addItems(context, userId, tripId, [input]);
  if (!item) throw createItemRemovedError();
  return item;
}

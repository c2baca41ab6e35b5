import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareItemPositions } from '@wayword/contract/item-position';
import { clampItemDay, type Trip } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';

import type { PendingOp } from '../outbox/pending-op';

type ItemEditPayload = PendingOp<'editItem'>['payload'];

/** Memoized per edit, so that an edited item keeps its identity when another op is queued. */
const editResults = new WeakMap<ItemEditPayload, { item: TripItem; editedItem: TripItem }>();

function applyItemEdit(item: TripItem, edit: ItemEditPayload): TripItem {
  const result = editResults.get(edit);
  if (result?.item === item) return result.editedItem;
  const updatedAt = edit.updatedAt > item.updatedAt ? edit.updatedAt : item.updatedAt;
  const editedItem = { ...item, ...edit.changes, updatedAt };
  editResults.set(edit, { item, editedItem });
  return editedItem;
}

function clampToTripDays(item: TripItem, trip: Trip): TripItem {
  const day = clampItemDay(item.day, trip);
  return day === item.day ? item : { ...item, day };
}

type SortedItems = { sortedItems: TripItem[]; indexesById: Map<string, number> };

/** Memoized per server state, so that queuing an op does not index the whole trip again. */
const sortAndIndexItems = weakMapMemoize((items: TripItem[]): SortedItems => {
  const sortedItems = [...items].sort(compareItemPositions);
  return { sortedItems, indexesById: new Map(sortedItems.map(({ id }, index) => [id, index])) };
});

/**
 * The trip as the user sees it: the server's last state with the trip's pending `ops` applied in
 * order, and its items sorted. Applying an op that the server already has changes nothing.
 */
export function overlayTrip(serverTrip: Trip | undefined, ops: PendingOp[]): Trip | undefined {
  let trip = serverTrip ?? ops.find((op) => op.kind === 'createTrip')?.payload.preview;
  if (!trip) return undefined;

  const { sortedItems, indexesById } = sortAndIndexItems(trip.items);
  // A removed item leaves `undefined`, so that the indexes stay valid.
  let items: (TripItem | undefined)[] = [...sortedItems];
  const addedIndexesById = new Map<string, number>();
  const findIndex = ({ id }: TripItem): number =>
    addedIndexesById.get(id) ?? indexesById.get(id) ?? -1;

  for (const op of ops) {
    if (op.kind === 'deleteTrip' || op.kind === 'leaveTrip') return undefined;
    if (op.kind === 'editTrip') {
      const editedTrip: Trip = { ...trip, ...op.payload.changes };
      items = items.map((item) => item && clampToTripDays(item, editedTrip));
      trip = editedTrip;
    } else if (op.kind === 'addItems') {
      for (const item of op.payload.previews) {
        if (items[findIndex(item)]) continue;
        addedIndexesById.set(item.id, items.length);
        items.push(item);
      }
    } else if (op.kind === 'editItem' || op.kind === 'removeItem') {
      const index = findIndex(op.payload.item);
      const item = items[index];
      if (item) items[index] = op.kind === 'editItem' ? applyItemEdit(item, op.payload) : undefined;
    }
  }
  return { ...trip, items: items.filter((item) => item !== undefined).sort(compareItemPositions) };
}

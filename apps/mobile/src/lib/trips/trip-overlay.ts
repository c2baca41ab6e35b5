import { clampItemDay, type Trip } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';

import type { PendingOp } from '../outbox/pending-op';
import { createItemDraft } from './item-draft';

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

/**
 * The trip as the user sees it: the server's last state with the trip's pending `ops` applied in
 * order, and its items sorted. Applying an op that the server already has changes nothing.
 */
export function overlayTrip(serverTrip: Trip | undefined, ops: PendingOp[]): Trip | undefined {
  let trip = serverTrip ?? ops.find((op) => op.kind === 'createTrip')?.payload.preview;
  if (!trip) return undefined;

  const draft = createItemDraft(trip.items);
  for (const op of ops) {
    if (op.kind === 'deleteTrip' || op.kind === 'leaveTrip') return undefined;
    if (op.kind === 'editTrip') {
      trip = { ...trip, ...op.payload.changes };
      for (const item of draft.listItems()) {
        const day = clampItemDay(item.day, trip);
        if (day !== item.day) draft.setItem({ ...item, day });
      }
    } else if (op.kind === 'addItems') {
      for (const item of op.payload.previews) {
        if (!draft.findItem(item.id)) draft.setItem(item);
      }
    } else if (op.kind === 'editItem') {
      const item = draft.findItem(op.payload.item.id);
      if (item) draft.setItem(applyItemEdit(item, op.payload));
    } else if (op.kind === 'removeItem') {
      draft.removeItem(op.payload.item.id);
    }
  }
  return { ...trip, items: draft.listItems() };
}

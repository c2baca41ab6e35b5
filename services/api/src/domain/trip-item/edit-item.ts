import { mergeItemEdit, type MergeResult } from '@wayword/contract/item-merge';
import { respaceItems } from '@wayword/contract/item-position';
import { clampItemDay } from '@wayword/contract/trip';
import {
  itemEditResultSchema,
  type ItemEdit,
  type ItemEditResult,
} from '@wayword/contract/trip-item';

import type { Queryable } from '../../postgres/database';
import {
  findEditableItem,
  lockItem,
  saveEditedItem,
  type EditableItem,
  type EditTarget,
} from '../../postgres/trips/trip-item-edits';
import { listItemPlacements, updateItemPositions } from '../../postgres/trips/trip-items';
import type { Context } from '../context';
import { lockTripAsMember } from '../trip/trip-access';
import { createItemNotFoundError, createItemRemovedError } from './item-errors';
import { notifyItemChange } from './notify-item-change';

/** Returns undefined, with nothing stored, if the item changed between the read and the write. */
async function tryEdit(
  { events, settings }: Context,
  database: Queryable,
  target: EditTarget,
  edit: ItemEdit,
): Promise<MergeResult<EditableItem> | undefined> {
  const { editorId, tripId, itemId } = target;
  const item = await findEditableItem(database, settings.publicUrl, target);
  if (!item?.memberIds.includes(editorId)) throw createItemNotFoundError();
  if (item.isRemoved) throw createItemRemovedError();

  const result = mergeItemEdit(item, edit, { editorId, now: new Date().toISOString() });
  if (!result.applied) return result;
  if (!(await saveEditedItem(database, editorId, result.item))) return undefined;
  events.publish(database, item.memberIds, {
    type: 'trip.item.changed',
    tripId,
    itemId,
    actorId: editorId,
  });
  return result;
}

function editUnderLock(
  context: Context,
  target: EditTarget,
  edit: ItemEdit,
): Promise<MergeResult<EditableItem>> {
  return context.database.transaction(async (transaction) => {
    const trip = await lockTripAsMember(transaction, target.editorId, target.tripId);
    await lockItem(transaction, target);
    const day = edit.day && clampItemDay(edit.day, trip);
    const result = await tryEdit(context, transaction, target, { ...edit, day });
    if (!result) throw new Error(`Item ${target.itemId} changed while it was locked`);
    if (!result.applied || !isMove(edit)) return result;

    const respacedItems = respaceItems(await listItemPlacements(transaction, trip.id));
    await updateItemPositions(transaction, respacedItems);
    if (respacedItems.length > 0) {
      await notifyItemChange(context, transaction, trip, {
        actorId: target.editorId,
        itemId: null,
      });
    }
    const respacedItem = respacedItems.find((item) => item.id === target.itemId);
    return { ...result, item: { ...result.item, ...respacedItem } };
  });
}

function isMove(edit: ItemEdit): boolean {
  return edit.day !== undefined || edit.position !== undefined;
}

/**
 * An edit is merged with exactly the version of the item that it replaces. Most edits need no lock
 * for that. One that loses a race takes locks, and so does a move, which depends on the trip's
 * dates and the other items' positions.
 */
export async function editItem(
  context: Context,
  target: EditTarget,
  edit: ItemEdit,
): Promise<ItemEditResult> {
  const unlockedResult = isMove(edit)
    ? undefined
    : await tryEdit(context, context.database, target, edit);
  const result = unlockedResult ?? (await editUnderLock(context, target, edit));
  // Parsing drops the fields that only the merge needs.
  return itemEditResultSchema.parse(result);
}

import type { MergeableItem } from '@wayword/contract/item-merge';
import type { TripItem } from '@wayword/contract/trip-item';

import { prepareStatement, type Queryable } from '../database';
import { buildEditNotificationSql } from './trip-edit-notifications';
import { itemColumnsSql, itemsFromSql, listItemParameters } from './trip-item-row';
import { buildMemberIdsSql } from './trips';

export interface EditTarget {
  editorId: string;
  tripId: string;
  itemId: string;
}

export type EditableItem = TripItem &
  MergeableItem & {
    /** Changes with every write to the row. */
    rowVersion: string;
    isRemoved: boolean;
    memberIds: string[];
  };

const selectItem = prepareStatement(`
  SELECT ${itemColumnsSql}, item.field_edited_at AS "fieldEditedAt",
    item.title_edited_by AS "titleEditedBy", item.note_edited_by AS "noteEditedBy",
    item.xmin AS "rowVersion", item.removed_at IS NOT NULL AS "isRemoved",
    ${buildMemberIdsSql('$2')} AS "memberIds"
  ${itemsFromSql} AND item.id = $4`);

const updateItem = prepareStatement(`
  WITH edited AS (
    UPDATE trip_items SET title = $5, note = $6, category = $7, lat = $8, lng = $9, day = $10,
      position = $11, visited = $12, replaced_title = $13, replaced_note = $14,
      title_edited_by = $15, note_edited_by = $16, field_edited_at = $17, updated_at = $18
    WHERE id = $3 AND xmin = $4::xid
    RETURNING id
  ), ${buildEditNotificationSql('EXISTS (SELECT FROM edited)')}
  SELECT FROM edited`);

const selectForUpdate = prepareStatement(
  'SELECT FROM trip_items WHERE trip_id = $1 AND id = $2 FOR NO KEY UPDATE',
);

export async function lockItem(
  transaction: Queryable,
  { tripId, itemId }: EditTarget,
): Promise<void> {
  await transaction.execute(selectForUpdate, [tripId, itemId]);
}

export function findEditableItem(
  database: Queryable,
  publicUrl: string,
  { editorId, tripId, itemId }: EditTarget,
): Promise<EditableItem | undefined> {
  return database.queryOne(selectItem, [
    ...listItemParameters(publicUrl, editorId, tripId),
    itemId,
  ]);
}

/**
 * Stores `item` and the other members' notifications in one statement. Stores nothing and returns
 * false if the row is no longer at `item.rowVersion`.
 */
export async function saveEditedItem(
  database: Queryable,
  editorId: string,
  item: EditableItem,
): Promise<boolean> {
  const rowCount = await database.execute(updateItem, [
    editorId,
    item.tripId,
    item.id,
    item.rowVersion,
    item.title,
    item.note,
    item.category,
    item.lat,
    item.lng,
    item.day,
    item.position,
    item.visited,
    item.replacedTitle,
    item.replacedNote,
    item.titleEditedBy,
    item.noteEditedBy,
    item.fieldEditedAt,
    item.updatedAt,
  ]);
  return rowCount > 0;
}

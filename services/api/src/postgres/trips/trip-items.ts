import type { OwnItemFields } from '@wayword/contract/item-creation';
import type { ItemPlacement } from '@wayword/contract/item-position';
import type { TripItem } from '@wayword/contract/trip-item';

import { prepareStatement, type Queryable } from '../database';
import { itemColumnsSql, itemsFromSql, listItemParameters } from './trip-item-row';

/** An item as it is stored, without anything that is looked up from its source. */
export type StoredItem = Omit<OwnItemFields, 'replacedTitle' | 'replacedNote'> & {
  addedBy: string | null;
  imageKey: string | null;
  titleProvisional: boolean;
};

/** True while a link preview may replace the title of a `trip_items` row. */
export const titleReplaceableSql = `(title_provisional AND NOT field_edited_at ? 'title')`;

/** Base64 spares Node decoding the reply from UTF-8 and encoding it again, half of its work. */
const selectItemsJson = prepareStatement(`
  SELECT encode(convert_to(coalesce(json_agg(listed_item), '[]')::text, 'UTF8'), 'base64') AS json
  FROM (
    SELECT ${itemColumnsSql} ${itemsFromSql} AND item.removed_at IS NULL
    ORDER BY item.position, item.id
  ) listed_item`);

const selectItemsById = prepareStatement(`
  SELECT ${itemColumnsSql} ${itemsFromSql} AND item.removed_at IS NULL AND item.id = ANY ($4::uuid[])
  ORDER BY item.position, item.id`);

const selectPlacements = prepareStatement(
  'SELECT id, day, position FROM trip_items WHERE trip_id = $1 AND removed_at IS NULL',
);

const selectUsedIds = prepareStatement(`
  SELECT id, trip_id AS "tripId" FROM trip_items WHERE id = ANY ($1::uuid[])
  UNION ALL
  SELECT id, NULL FROM deleted_ids WHERE id = ANY ($1::uuid[])`);

const insertRows = prepareStatement(`
  INSERT INTO trip_items (trip_id, title_edited_by, note_edited_by, id, added_by, source_type,
    source_id, recommended_by, url, image_key, title, title_provisional, note, category, lat, lng,
    day, position, visited, updated_at)
  SELECT $1, item."addedBy", item."addedBy", item.*
  FROM json_to_recordset($2) AS item (id uuid, "addedBy" uuid, "sourceType" text,
    "sourceId" uuid, "recommendedBy" text, url text, "imageKey" text, title text,
    "titleProvisional" boolean, note text, category text, lat float8, lng float8,
    day smallint, position float8, visited boolean, "updatedAt" timestamptz)`);

/**
 * Reads the trip's items in order, as the JSON of a `TripItem[]`. Passing that on costs the server a
 * quarter of what parsing and serializing rows does. The caller has checked membership.
 */
export async function readItemsJson(
  database: Queryable,
  publicUrl: string,
  viewerId: string,
  tripId: string,
): Promise<Buffer> {
  const values = listItemParameters(publicUrl, viewerId, tripId);
  const { json } = await database.queryRequired<{ json: string }>(selectItemsJson, values);
  return Buffer.from(json, 'base64');
}

/** Reads those of `itemIds` that are in the trip, in order. The caller has checked membership. */
export function listItems(
  database: Queryable,
  publicUrl: string,
  viewerId: string,
  tripId: string,
  itemIds: string[],
): Promise<TripItem[]> {
  return database.query(selectItemsById, [
    ...listItemParameters(publicUrl, viewerId, tripId),
    itemIds,
  ]);
}

export function listItemPlacements(database: Queryable, tripId: string): Promise<ItemPlacement[]> {
  return database.query(selectPlacements, [tripId]);
}

/** Returns those of `itemIds` that were ever used. `tripId` is null once the row is deleted. */
export function listUsedItemIds(
  database: Queryable,
  itemIds: string[],
): Promise<{ id: string; tripId: string | null }[]> {
  return database.query(selectUsedIds, [itemIds]);
}

/** Reads those of `itemIds` that are in the trip, removed ones included. */
export async function listStoredItems(
  database: Queryable,
  tripId: string,
  itemIds: string[],
): Promise<StoredItem[]> {
  if (itemIds.length === 0) return [];
  return database.query(
    `SELECT id, added_by AS "addedBy", source_type AS "sourceType", source_id AS "sourceId",
       recommended_by AS "recommendedBy", url, image_key AS "imageKey", title,
       ${titleReplaceableSql} AS "titleProvisional", note, category, lat, lng, day, position,
       visited, updated_at AS "updatedAt"
     FROM trip_items WHERE trip_id = $1 AND id = ANY ($2::uuid[])`,
    [tripId, itemIds],
  );
}

export async function insertItems(
  transaction: Queryable,
  tripId: string,
  items: StoredItem[],
): Promise<void> {
  await transaction.execute(insertRows, [tripId, JSON.stringify(items)]);
}

export async function updateItemPositions(
  transaction: Queryable,
  items: Pick<TripItem, 'id' | 'position'>[],
): Promise<void> {
  if (items.length === 0) return;
  await transaction.execute(
    `UPDATE trip_items SET position = moved.position
     FROM unnest($1::uuid[], $2::float8[]) AS moved (id, position) WHERE trip_items.id = moved.id`,
    [items.map((item) => item.id), items.map((item) => item.position)],
  );
}

export async function clearDaysAfter(
  transaction: Queryable,
  tripId: string,
  lastDay: number,
): Promise<void> {
  await transaction.execute('UPDATE trip_items SET day = NULL WHERE trip_id = $1 AND day > $2', [
    tripId,
    lastDay,
  ]);
}

/** Returns false unless the item was in the trip and not yet removed. */
export async function markItemRemoved(
  transaction: Queryable,
  tripId: string,
  itemId: string,
): Promise<boolean> {
  const rowCount = await transaction.execute(
    'UPDATE trip_items SET removed_at = now() WHERE trip_id = $1 AND id = $2 AND removed_at IS NULL',
    [tripId, itemId],
  );
  return rowCount > 0;
}

/** Deletes up to `limit` items that were removed at least `minAgeDays` ago. */
export function deleteRemovedItems(
  transaction: Queryable,
  minAgeDays: number,
  limit: number,
): Promise<Pick<StoredItem, 'id' | 'imageKey'>[]> {
  return transaction.query(
    `DELETE FROM trip_items WHERE id IN (
       SELECT id FROM trip_items WHERE removed_at < now() - make_interval(days => $1) LIMIT $2
     ) RETURNING id, image_key AS "imageKey"`,
    [minAgeDays, limit],
  );
}

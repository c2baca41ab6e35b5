import type { Coordinates } from '@wayword/contract/coordinates';

import type { Queryable } from '../database';
import { titleReplaceableSql } from './trip-items';
import { buildMemberIdsSql } from './trips';

interface ItemPreview {
  title: string | null;
  imageKey: string | null;
  pin: Coordinates | null;
}

/** The item's link or its answer tip's. Undefined once the link, item or its adder is gone. */
export function findItemLink(
  database: Queryable,
  itemId: string,
): Promise<{ url: string; addedBy: string } | undefined> {
  return database.queryOne(
    `SELECT coalesce(item.url, tip.url) AS url, item.added_by AS "addedBy"
     FROM trip_items item
     LEFT JOIN answer_tips tip ON item.source_type = 'answerTip' AND tip.id = item.source_id
     WHERE item.id = $1 AND item.removed_at IS NULL AND item.added_by IS NOT NULL
       AND coalesce(item.url, tip.url) IS NOT NULL`,
    [itemId],
  );
}

/** Sets only what nobody has typed, pinned or cleared, and leaves `updated_at` as it is. */
export function applyItemPreview(
  database: Queryable,
  itemId: string,
  { title, imageKey, pin }: ItemPreview,
): Promise<{ tripId: string; memberIds: string[] } | undefined> {
  return database.queryOne(
    `UPDATE trip_items item SET
       title = CASE WHEN ${titleReplaceableSql} THEN coalesce($2, title) ELSE title END,
       title_provisional = false,
       image_key = coalesce(image_key, $3),
       lat = CASE WHEN field_edited_at ? 'lat' THEN lat ELSE coalesce(lat, $4) END,
       lng = CASE WHEN field_edited_at ? 'lng' THEN lng ELSE coalesce(lng, $5) END
     WHERE id = $1 AND removed_at IS NULL
     RETURNING trip_id AS "tripId", ${buildMemberIdsSql('item.trip_id')} AS "memberIds"`,
    [itemId, title, imageKey, pin?.lat, pin?.lng],
  );
}

import { itemFieldSchema, type ItemEdit, type ItemField, type TripItem } from './trip-item';

/** What a server stores per item in order to merge edits. */
export type MergeableItem = Pick<
  TripItem,
  ItemField | 'replacedTitle' | 'replacedNote' | 'updatedAt'
> & {
  /** When each field was last edited. A field that was never edited has no entry. */
  fieldEditedAt: Partial<Record<ItemField, string>>;
  titleEditedBy: string | null;
  noteEditedBy: string | null;
};

export type MergeResult<Item> = { item: Item; applied: boolean; conflictingFields: ItemField[] };

export function getEarlierInstant(first: string, second: string): string {
  return first < second ? first : second;
}

/**
 * Applies `edit` whole or not at all. It is refused when the item's `updatedAt` is later, or when
 * a later edit set one of its fields to another value. Stamps are capped at `now`, so a fast clock
 * cannot lock an item. Text that one member's edit takes from another is kept in `replaced*`.
 */
export function mergeItemEdit<Item extends MergeableItem>(
  item: Item,
  edit: ItemEdit,
  { editorId, now }: { editorId: string; now: string },
): MergeResult<Item> {
  const updatedAt = getEarlierInstant(edit.updatedAt, now);
  const editedAt = getEarlierInstant(edit.editedAt ?? updatedAt, updatedAt);
  const editedFields = itemFieldSchema.options.filter((field) => edit[field] !== undefined);
  const laterFields = editedFields.filter((field) => (item.fieldEditedAt[field] ?? '') > editedAt);

  const conflictingFields = laterFields.filter((field) => hasDifferentValue(item, edit, field));
  if (item.updatedAt > updatedAt || conflictingFields.length > 0) {
    return { item, applied: false, conflictingFields };
  }

  const merged = { ...item, updatedAt, fieldEditedAt: { ...item.fieldEditedAt } };
  for (const field of editedFields) {
    if (laterFields.includes(field)) continue;
    Object.assign(merged, { [field]: edit[field] });
    merged.fieldEditedAt[field] = editedAt;
  }
  if (merged.title !== item.title) {
    if (item.titleEditedBy !== editorId) merged.replacedTitle = item.title;
    merged.titleEditedBy = editorId;
  }
  if (merged.note !== item.note) {
    if (item.noteEditedBy !== editorId && item.note !== '') merged.replacedNote = item.note;
    merged.noteEditedBy = editorId;
  }
  return { item: merged, applied: true, conflictingFields: [] };
}

/** `lat` and `lng` are compared as one value, so they always conflict together. */
function hasDifferentValue(item: MergeableItem, edit: ItemEdit, field: ItemField): boolean {
  if (field === 'lat' || field === 'lng') return item.lat !== edit.lat || item.lng !== edit.lng;
  return item[field] !== edit[field];
}

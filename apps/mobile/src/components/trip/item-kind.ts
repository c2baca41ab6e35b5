import { isPlainNote, type TripItem } from '@wayword/contract/trip-item';

/** Only a `place` is numbered, and expected to have a pin and a category. */
export type ItemKind = 'place' | 'note' | 'ask' | 'guide';

export function getItemKind(item: TripItem): ItemKind {
  const postType = item.sourceType === 'post' ? item.source?.postType : undefined;
  if (postType === 'ask' || postType === 'guide') return postType;
  return isPlainNote(item) ? 'note' : 'place';
}

export function isPlace(item: TripItem): boolean {
  return getItemKind(item) === 'place';
}

import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareItemPositions } from '@wayword/contract/item-position';
import type { TripItem } from '@wayword/contract/trip-item';

import { indexItems } from './apply-trip-change';

/** An editable view of a trip's items, which reads only the items that change. */
interface ItemDraft {
  findItem(id: string): TripItem | undefined;
  setItem(item: TripItem): void;
  removeItem(id: string): void;
  /** Sorted by position. */
  listItems(): TripItem[];
}

/** Memoized, so that queuing an op does not sort and index the whole trip again. */
const sortAndIndexItems = weakMapMemoize((items: TripItem[]) => ({
  sortedItems: [...items].sort(compareItemPositions),
  itemsById: indexItems(items),
}));

/** The index that `item` has or would have in `sortedItems`, by binary search. */
function findSortedIndex(sortedItems: TripItem[], item: TripItem): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleItem = sortedItems[middle];
    if (middleItem && compareItemPositions(middleItem, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createItemDraft(originalItems: TripItem[]): ItemDraft {
  const { sortedItems, itemsById } = sortAndIndexItems(originalItems);
  /** `undefined` marks a removed item. */
  const changedItems = new Map<string, TripItem | undefined>();
  return {
    findItem: (id) => (changedItems.has(id) ? changedItems : itemsById).get(id),
    setItem: (item) => changedItems.set(item.id, item),
    removeItem: (id) => changedItems.set(id, undefined),
    listItems() {
      const items = [...sortedItems];
      for (const [id, item] of changedItems) {
        const originalItem = itemsById.get(id);
        if (originalItem) items.splice(findSortedIndex(items, originalItem), 1);
        if (item) items.splice(findSortedIndex(items, item), 0, item);
      }
      return items;
    },
  };
}

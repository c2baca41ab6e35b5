import { getPositionBetween } from '@wayword/contract/item-position';
import type { ItemChanges, TripItem } from '@wayword/contract/trip-item';

import type { ItineraryEntry } from '@/components/trip/itinerary';
import type { Day } from '@/components/trip/trip-days';

import type { PlanRowData } from './plan-rows';

/** `index` counts the day's items without the moved one. Past the last item it means the end. */
export type MoveTarget = { day: Day; index: number };

type ItemMove = { itemId: string; changes: Pick<ItemChanges, 'day' | 'position'> };

/**
 * Returns the edits that put `item` at `target`: one for the item, and one for each following item
 * that shares the previous item's position, which happens when two members add items offline.
 */
export function planMove(
  itinerary: readonly ItineraryEntry[],
  item: TripItem,
  target: MoveTarget,
): ItemMove[] {
  const siblingItems = itinerary
    .filter((entry) => entry.day === target.day && entry.item.id !== item.id)
    .map((entry) => entry.item);
  const index = Math.min(target.index, siblingItems.length);
  const previousPosition = siblingItems[index - 1]?.position;
  const tiedItems = siblingItems
    .slice(index)
    .filter(({ position }) => position === previousPosition);
  const nextPosition = siblingItems[index + tiedItems.length]?.position;

  let position = getPositionBetween(previousPosition, nextPosition);
  const moves: ItemMove[] = [
    {
      itemId: item.id,
      changes: item.day === target.day ? { position } : { day: target.day, position },
    },
  ];
  for (const tiedItem of tiedItems) {
    position = getPositionBetween(position, nextPosition);
    moves.push({ itemId: tiedItem.id, changes: { position } });
  }
  return moves;
}

/** Where the row at `from` lands when it is dropped at `to`. Above the first heading is day 1. */
export function findDropTarget(rows: readonly PlanRowData[], from: number, to: number): MoveTarget {
  const rowsAbove = rows.filter((_row, index) => index !== from).slice(0, to);
  let target: MoveTarget = { day: 1, index: 0 };
  for (const row of rowsAbove) {
    if (row.kind === 'item') target.index += 1;
    else if (row.kind !== 'section') target = { day: row.day, index: 0 };
  }
  return target;
}

/** The target `offset` items up (-1) or down (1) within the day, or null at the day's edge. */
export function findAdjacentTarget(
  itinerary: readonly ItineraryEntry[],
  { item, day }: Pick<ItineraryEntry, 'item' | 'day'>,
  offset: -1 | 1,
): MoveTarget | null {
  const dayEntries = itinerary.filter((entry) => entry.day === day);
  const index = dayEntries.findIndex((entry) => entry.item.id === item.id) + offset;
  return index >= 0 && index < dayEntries.length ? { day, index } : null;
}

import type { TripItem } from './trip-item';

/** The gap between neighbouring items, which leaves room to move one without touching others. */
export const POSITION_STEP = 2 ** 20;

/** Neighbours closer than this are re-spaced, long before a double can no longer split the gap. */
const MINIMUM_GAP = 2 ** -10;
/** Far below POSITION_STEP, so that moves queued offline still land where they were meant to. */
const RESPACED_GAP = 2 ** 10;

type PositionedItem = Pick<TripItem, 'id' | 'position'>;

export function compareItemPositions(first: PositionedItem, second: PositionedItem): number {
  if (first.position !== second.position) return first.position - second.position;
  return first.id < second.id ? -1 : 1;
}

/** A position between two neighbours. Pass undefined for the missing one at a list's end. */
export function getPositionBetween(previous: number | undefined, next: number | undefined): number {
  if (next === undefined) return (previous ?? 0) + POSITION_STEP;
  if (previous === undefined) return next - POSITION_STEP;
  return (previous + next) / 2;
}

export type ItemPlacement = Pick<TripItem, 'id' | 'day' | 'position'>;

export function getLastPosition(items: readonly PositionedItem[]): number | undefined {
  return items.length === 0 ? undefined : Math.max(...items.map((item) => item.position));
}

/**
 * Returns new positions for the items that are too close to the previous one of their day, and for
 * those that they push along. The order within each day does not change.
 */
export function respaceItems(items: readonly ItemPlacement[]): PositionedItem[] {
  const previousByDay = new Map<number | null, { position: number; wasRespaced: boolean }>();
  const respacedItems: PositionedItem[] = [];
  for (const { id, day, position } of [...items].sort(compareItemPositions)) {
    const previous = previousByDay.get(day);
    const requiredGap = previous?.wasRespaced ? RESPACED_GAP : MINIMUM_GAP;
    const isGapTooSmall = previous !== undefined && position - previous.position < requiredGap;
    const newPosition = isGapTooSmall ? previous.position + RESPACED_GAP : position;
    if (isGapTooSmall) respacedItems.push({ id, position: newPosition });
    previousByDay.set(day, { position: newPosition, wasRespaced: isGapTooSmall });
  }
  return respacedItems;
}

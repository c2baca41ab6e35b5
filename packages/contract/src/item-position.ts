import type { TripItem } from './trip-item';

/** The gap between neighbouring items, which leaves room to move one without touching others. */
export const POSITION_STEP = 2 ** 20;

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

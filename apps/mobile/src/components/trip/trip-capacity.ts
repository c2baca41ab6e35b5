import { countLimits } from '@wayword/contract/limits';
import { formatCount } from '@wayword/contract/text';
import type { Trip } from '@wayword/contract/trip';

/** Returns the message for a trip that has no room for `newItemCount` more items. */
export function findCapacityError(trip: Pick<Trip, 'items'>, newItemCount: number): string | null {
  if (trip.items.length + newItemCount <= countLimits.tripItems) return null;
  return `A trip can hold at most ${formatCount(countLimits.tripItems)} tips. Remove some first.`;
}

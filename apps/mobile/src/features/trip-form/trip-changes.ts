import { formatQuantity } from '@wayword/contract/text';
import { countTripDays, type TripChanges, type TripDetails } from '@wayword/contract/trip';
import type { TripItem } from '@wayword/contract/trip-item';

import { UNSCHEDULED_LABEL } from '@/components/trip/trip-days';
import { diffFields } from '@/lib/changed-fields';

/** The fields that the user changed, so that a save cannot undo another member's edit. */
export function diffTripDetails(initial: TripDetails, details: TripDetails): TripChanges {
  return diffFields(initial, details, [
    ['destination', 'country'],
    ['startDate', 'endDate'],
  ]);
}

/** Says how many of `items` fall past the last day of `dates`, or returns null for none. */
export function describeDisplacedItems(
  items: readonly TripItem[],
  dates: Pick<TripDetails, 'startDate' | 'endDate'>,
  verb: 'will move' | 'moved',
): string | null {
  const lastDay = countTripDays(dates) ?? Infinity;
  const displacedCount = items.filter(({ day }) => day !== null && day > lastDay).length;
  if (displacedCount === 0) return null;
  return `${formatQuantity(displacedCount, 'tip')} planned after day ${lastDay} ${verb} to “${UNSCHEDULED_LABEL}”.`;
}

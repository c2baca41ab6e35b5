import type { Trip } from '@wayword/contract/trip';
import { shallowEqual } from 'react-redux';

/** Compares items by their fields, because a confirmed edit replaces its item with an equal one. */
export function areTripsEqual(first: Trip | undefined, second: Trip | undefined): boolean {
  if (!first || !second || first === second) return first === second;
  const { items: firstItems, ...firstFields } = first;
  const { items: secondItems, ...secondFields } = second;
  return (
    shallowEqual(firstFields, secondFields) &&
    firstItems.length === secondItems.length &&
    firstItems.every((item, index) => shallowEqual(item, secondItems[index]))
  );
}

import { findCountryByName } from '@wayword/contract/country';
import { createNameKey } from '@wayword/contract/text-folding';
import type { TripSummary } from '@wayword/contract/trip';

import type { Place } from '../place/place-text';

export type DestinationMatch = 'city' | 'country';

/** Returns `city` when the trip goes to `place`, and `country` when it goes to its whole country. */
export function matchDestination(
  { destination, country }: Pick<TripSummary, 'destination' | 'country'>,
  place: Place,
): DestinationMatch | null {
  if (country !== null && place.country !== null && country !== place.country) return null;
  if (createNameKey(destination) === createNameKey(place.city)) return 'city';
  return findCountryByName(destination)?.code === place.country ? 'country' : null;
}

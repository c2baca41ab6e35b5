import { getCoordinates, type Coordinates } from '@wayword/contract/coordinates';
import type { Trip } from '@wayword/contract/trip';
import { useMemo } from 'react';

import { matchDestination } from '@/components/trip/destination-match';
import { useSearch } from '@/lib/posts/post-hooks';

/** Where the pin picker opens: on the trip's pins, or else on public tips in its destination. */
export function useNearbyPins(trip: Trip): Coordinates[] {
  const hasPins = trip.items.some((item) => item.lat !== null);
  const { items: posts } = useSearch(hasPins ? undefined : { place: trip.destination });
  return useMemo(() => {
    const places = hasPins
      ? trip.items
      : posts.filter((post) => matchDestination(trip, post) !== null);
    return places.flatMap((place) => getCoordinates(place) ?? []);
  }, [hasPins, posts, trip]);
}

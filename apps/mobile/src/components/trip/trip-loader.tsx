import type { Trip } from '@wayword/contract/trip';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import { Fragment, useState, type ReactNode } from 'react';

import { useTrip } from '@/lib/trips/trip-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

import { ReadPlaceholder } from '../read-placeholder';
import { OfflineBanner } from '../sync/offline-banner';

type TripLoaderProps = { skeleton?: ReactNode; children: (trip: Trip) => ReactNode };

/** Renders `children` with the trip of the route's `id`, or its loading, not-found or error screen. */
export function TripLoader({ skeleton, children }: TripLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useTrip(id);
  const { data } = read;
  const isFocused = useIsFocused();
  // A trip that the user just deleted or left stays on its screen while that slides away.
  const [lastTrip, setLastTrip] = useState(data);
  if (data && data !== lastTrip) setLastTrip(data);
  const trip = isFocused ? data : lastTrip;

  if (trip) return <Fragment key={trip.id}>{children(trip)}</Fragment>;

  return (
    <Screen
      padded={!skeleton}
      header={<Header title="Trip" fallbackHref="/trips" />}
      banner={<OfflineBanner />}
    >
      <ReadPlaceholder
        read={read}
        skeleton={skeleton ?? <SkeletonRows count={3} />}
        notFoundState={
          <EmptyState
            icon={Luggage}
            title="This trip isn’t here"
            message="It was deleted, or you aren’t one of its members. Ask for an invite link to join."
            action={{ label: 'Go to your trips', onPress: () => router.dismissTo('/trips') }}
          />
        }
      />
    </Screen>
  );
}

import type { Trip } from '@wayword/contract/trip';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import { Fragment, useState, type ReactNode } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { isRefusal } from '@/lib/api/api-error';
import { useTrip } from '@/lib/trips/trip-hooks';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

type TripLoaderProps = { skeleton?: ReactNode; children: (trip: Trip) => ReactNode };

/** Renders `children` with the trip of the route's `id`, or its loading, gone or error screen. */
export function TripLoader({ skeleton, children }: TripLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useTrip(id);
  const isFocused = useIsFocused();
  // A trip that the user just deleted or left stays on its screen while that slides away.
  const [lastTrip, setLastTrip] = useState(data);
  if (data && data !== lastTrip) setLastTrip(data);
  const trip = isFocused ? data : lastTrip;

  if (trip) return <Fragment key={trip.id}>{children(trip)}</Fragment>;

  function renderPlaceholder(): ReactNode {
    if (!error) return skeleton ?? <SkeletonRows count={3} />;
    if (!isRefusal(error)) return <ErrorState message={error.message} onRetry={refetch} />;
    return (
      <EmptyState
        icon={Luggage}
        title="This trip isn’t here"
        message="It was deleted, or you aren’t one of its members. Ask for an invite link to join."
        action={{ label: 'Go to your trips', onPress: () => router.dismissTo('/trips') }}
      />
    );
  }

  return (
    <Screen
      padded={!skeleton}
      header={<Header title="Trip" fallbackHref="/trips" />}
      banner={<OfflineBanner />}
    >
      {renderPlaceholder()}
    </Screen>
  );
}

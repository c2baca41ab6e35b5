import { router, useIsFocused } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/paged-list';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { getTripGroup } from '@/components/trip/trip-schedule';
import { useToday } from '@/components/trip/use-today';
import { useTrips } from '@/lib/trips/trip-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { HeaderButton } from '@/ui/header-button';
import { Screen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { InvitationList } from './invitation-list';
import { NextTripCard } from './next-trip-card';
import { buildTripListRows, type TripListRow } from './trip-list-rows';
import { TripTicket } from './trip-ticket';
import { TICKET_HEIGHT } from './trip-ticket.styles';
import { useStyles } from './trips-screen.styles';

const newTripAction = {
  label: 'New trip',
  icon: Plus,
  onPress: () => router.navigate('/trips/new'),
};
/** The device holds every trip. */
const singlePage = { hasMore: false, isLoadingMore: false, loadMore: () => undefined };

type TripListProps = { trips: ReturnType<typeof useTrips>; isFocused: boolean };

function TripList({ trips }: TripListProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const rows = useMemo(() => buildTripListRows(trips.items, today), [trips.items, today]);
  const showsEmptyState = trips.data?.length === 0;

  function renderRow(row: TripListRow): ReactElement {
    if (row.kind === 'heading')
      return <SectionLabel style={styles.heading}>{row.label}</SectionLabel>;
    return (
      <View style={styles.row}>
        {row.kind === 'nextTrip' ? (
          <NextTripCard trip={row.trip} today={today} />
        ) : (
          <TripTicket trip={row.trip} group={getTripGroup(row.trip, today)} />
        )}
      </View>
    );
  }

  return (
    <Screen
      banner={<OfflineBanner />}
      header={
        <Header
          title="Trips"
          leading="none"
          actions={!showsEmptyState && <HeaderButton {...newTripAction} />}
        />
      }
    >
      <PagedList
        list={{ ...trips, ...singlePage, items: rows }}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => renderRow(item)}
        header={<InvitationList />}
        skeleton={
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width="25%" />
            <Skeleton height={2.4 * TICKET_HEIGHT} />
            <Skeleton height={TICKET_HEIGHT} />
            <Skeleton height={TICKET_HEIGHT} />
          </SkeletonGroup>
        }
        emptyState={
          <EmptyState
            icon={Luggage}
            title="Where to next?"
            message="A trip keeps the tips you gather in one place, for a real holiday or a dream one. It works offline too."
            action={newTripAction}
          />
        }
      />
    </Screen>
  );
}

/** The list stays mounted under an open trip, where it would measure itself again on every edit. */
const FocusedTripList = memo(TripList, (_previousProps, nextProps) => !nextProps.isFocused);

export function TripsScreen(): ReactNode {
  return <FocusedTripList trips={useTrips()} isFocused={useIsFocused()} />;
}

import type { Trip } from '@wayword/contract/trip';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTrips } from '@/lib/trips/trip-hooks';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { SkeletonRows } from '@/ui/skeleton';

import { TripCover } from '../trip/trip-cover';
import { TripPickerRow } from '../trip/trip-picker-row';
import { useStyles } from '../trip/trip-picker-row.styles';
import { TripsErrorNotice } from '../trip/trips-error-notice';
import { useRemoveItem } from '../trip/use-remove-item';
import { useToday } from '../trip/use-today';
import { useRunAction } from '../use-run-action';
import type { SaveRequest } from './save-request';
import {
  describeSaveTarget,
  getDistinctSources,
  listSaveTargets,
  shouldOfferBucketListTrip,
  type SaveTarget,
} from './save-targets';
import { useSaveSources } from './use-save-sources';

type SaveTargetListProps = { request: SaveRequest; onDone: () => void };

export function SaveTargetList({ request, onDone }: SaveTargetListProps): ReactNode {
  const { items, isLoading, error, refetch } = useTrips();
  // A save changes the trips as it closes the sheet, whose rows need not render again.
  const [result, setResult] = useState<{ request: SaveRequest; trips: Trip[] }>();
  const trips = result?.request === request ? result.trips : items;
  const handleDone = useCallback(() => {
    setResult({ request, trips });
    onDone();
  }, [onDone, request, trips]);
  if (isLoading) return <SkeletonRows count={2} />;

  return (
    <View>
      <TripsErrorNotice error={error} refetch={refetch} />
      <SaveTargetRows trips={trips} request={request} onDone={handleDone} />
    </View>
  );
}

const SaveTargetRows = memo(function SaveTargetRows({
  trips,
  request,
  onDone,
}: SaveTargetListProps & { trips: readonly Trip[] }): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();
  const saveSources = useSaveSources();
  const removeItem = useRemoveItem();
  const today = useToday();

  const { city, country } = request;
  const targets = listSaveTargets(trips, request, today);

  /** A press unsaves only a single source, so that a mistaken one cannot remove many items. */
  function toggleSaved({ trip, savedItems: [savedItem], unsavedSources }: SaveTarget): void {
    onDone();
    if (savedItem && request.sources.length === 1)
      removeItem(savedItem, `Removed from ${trip.title}`);
    else saveSources(trip, unsavedSources);
  }

  function saveToBucketList(): void {
    onDone();
    void runAction((actions) => {
      const id = actions.createTrip({ title: city, destination: city, country, bucketList: true });
      saveSources({ id, title: city }, getDistinctSources(request));
    });
  }

  return (
    <>
      {shouldOfferBucketListTrip(targets, request) && (
        <ListRow
          title={city}
          subtitle="Start a bucket-list trip"
          leading={
            <TripCover trip={{ destination: city, country, items: [] }} style={styles.cover} />
          }
          trailing={<Icon icon={BookmarkPlus} color="action" />}
          onPress={saveToBucketList}
        />
      )}
      {targets.map((target) => (
        <TripPickerRow
          key={target.trip.id}
          trip={target.trip}
          mark="bookmark"
          isSelected={target.unsavedSources.length === 0}
          note={describeSaveTarget(target)}
          onPress={() => toggleSaved(target)}
        />
      ))}
    </>
  );
});

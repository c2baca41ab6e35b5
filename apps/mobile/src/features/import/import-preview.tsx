import { FlashList } from '@shopify/flash-list';
import { countLimits } from '@wayword/contract/limits';
import {
  excludeSavedPlaces,
  type ImportedPlace,
  type ImportResult,
} from '@wayword/contract/place-import';
import { formatQuantity } from '@wayword/contract/text';
import type { Trip } from '@wayword/contract/trip';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';

import { useOpenTrip } from '@/components/trip/use-open-trip';
import { useRunAction } from '@/components/use-run-action';
import type { ItemInput } from '@/lib/trips/item-actions';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { useStyles } from './import-preview.styles';
import { ImportedPlaceRow } from './imported-place-row';
import { SkippedPlaces } from './skipped-places';

type ImportPreviewProps = { trip: Trip; file: ImportResult; onBack: () => void };

function buildPlaceItem(place: ImportedPlace): ItemInput {
  return { ...place, sourceType: place.url ? 'web' : 'note' };
}

export function ImportPreview({ trip, file, onBack }: ImportPreviewProps): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();
  const openTrip = useOpenTrip();
  const [places] = useState(() => excludeSavedPlaces(file.items, trip.items));
  const [selection, setSelection] = useState(() => new Set(places));
  const isAllSelected = selection.size === places.length;
  const placeQuantity = formatQuantity(selection.size, 'place');
  const excessCount = trip.items.length + selection.size - countLimits.tripItems;
  const savedReason = {
    reason: `Already in ${trip.title}`,
    count: file.items.length - places.length,
  };

  function togglePlace(place: ImportedPlace): void {
    const nextSelection = new Set(selection);
    if (!nextSelection.delete(place)) nextSelection.add(place);
    setSelection(nextSelection);
  }

  function addPlaces(): void {
    void runAction((actions) => {
      actions.addItems(trip.id, places.filter((place) => selection.has(place)).map(buildPlaceItem));
      // Keeps a second press from adding them again while the screen closes.
      setSelection(new Set());
      openTrip(trip.id, `Added ${placeQuantity} to ${trip.title}`);
    });
  }

  const selectAllButton = (
    <Button
      label={isAllSelected ? 'Untick all' : 'Tick all'}
      variant="text"
      size="small"
      onPress={() => setSelection(new Set(isAllSelected ? [] : places))}
    />
  );
  const footer = (
    <>
      {excessCount > 0 && (
        <Notice
          tone="error"
          message={`A trip can hold at most ${formatQuantity(countLimits.tripItems, 'tip')}. Untick ${formatQuantity(excessCount, 'place')}.`}
        />
      )}
      <Button
        label={`Add ${placeQuantity}`}
        disabled={selection.size === 0 || excessCount > 0}
        onPress={addPlaces}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title="Import places"
          subtitle={`${formatQuantity(places.length, 'new place')} for ${trip.title}`}
          onBack={onBack}
          actions={places.length > 0 && selectAllButton}
        />
      }
      footer={places.length > 0 && footer}
    >
      <FlashList
        data={places}
        extraData={selection}
        contentContainerStyle={styles.list}
        renderItem={({ item: place }) => (
          <ImportedPlaceRow
            place={place}
            isSelected={selection.has(place)}
            onPress={() => togglePlace(place)}
          />
        )}
        ListHeaderComponent={<SkippedPlaces reasons={[savedReason, ...file.skippedReasons]} />}
        ListEmptyComponent={
          <EmptyState
            icon={MapPinOff}
            title="Nothing to add"
            message="This file has no places that are new to the trip."
            action={{ label: 'Try another file', onPress: onBack }}
          />
        }
      />
    </Screen>
  );
}

import type { Trip } from '@wayword/contract/trip';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTrips } from '@/lib/trips/trip-hooks';
import { Button } from '@/ui/button';
import { SectionLabel } from '@/ui/section-label';
import { SkeletonRows } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { NewTripSheet } from './new-trip-sheet';
import { useStyles } from './trip-choice-field.styles';
import { TripPickerRow } from './trip-picker-row';
import { TripsErrorNotice } from './trips-error-notice';
import type { TripChoice } from './use-trip-choice';

type TripChoiceFieldProps = { choice: TripChoice; getNote?: (trip: Trip) => string | null };

export function TripChoiceField({ choice, getNote }: TripChoiceFieldProps): ReactNode {
  const styles = useStyles();
  const { isLoading, error, refetch } = useTrips();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { trips, selectedTrip, isFixed, selectTrip } = choice;
  if (isFixed) return null;
  if (isLoading) return <SkeletonRows count={2} />;

  return (
    <View style={styles.field}>
      <SectionLabel>Save to a trip</SectionLabel>
      <TripsErrorNotice error={error} refetch={refetch} />
      {trips.length === 0 && !error && <Text>You have no trips yet. Start one to save into.</Text>}
      {trips.length > 0 && (
        <View role="radiogroup" aria-label="Trip">
          {trips.map((trip) => (
            <TripPickerRow
              key={trip.id}
              trip={trip}
              mark="radio"
              isSelected={trip === selectedTrip}
              note={getNote?.(trip)}
              onPress={() => selectTrip(trip.id)}
            />
          ))}
        </View>
      )}
      <Button
        label="New trip"
        icon={Plus}
        variant="tonal"
        onPress={() => setIsSheetVisible(true)}
      />
      <NewTripSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onCreate={selectTrip}
      />
    </View>
  );
}

import type { Trip } from '@wayword/contract/trip';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Poster } from '@/ui/poster';

import { PhotoImage } from '../photos/photo-image';
import { useStyles } from './trip-cover.styles';

type TripCoverProps = {
  trip: Pick<Trip, 'destination' | 'country' | 'items'>;
  style?: StyleProp<ViewStyle>;
};

/** Decorative: the trip's first saved photo, or else a poster chosen by its destination. */
export function TripCover({ trip, style }: TripCoverProps): ReactNode {
  const styles = useStyles();
  const imageUrl = trip.items.find((item) => item.imageUrl !== null)?.imageUrl;
  const poster = (
    <Poster seed={trip.destination} country={trip.country} style={StyleSheet.absoluteFill} />
  );
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {imageUrl ? (
        <PhotoImage url={imageUrl} fallback={poster} style={StyleSheet.absoluteFill} />
      ) : (
        poster
      )}
    </View>
  );
}

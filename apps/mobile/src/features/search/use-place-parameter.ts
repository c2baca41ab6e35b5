import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

type SearchParams = { place?: string };

/** Passes the route's `place` to `onPlace`, then clears it so that the same link works again. */
export function usePlaceParameter(onPlace: (place: string) => void): void {
  const { place } = useLocalSearchParams<SearchParams>();
  const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
  const notifyPlace = useEffectEvent(onPlace);

  useEffect(() => {
    if (!place) return;
    notifyPlace(String(place));
    navigation.setParams({ place: undefined });
  }, [navigation, place]);
}

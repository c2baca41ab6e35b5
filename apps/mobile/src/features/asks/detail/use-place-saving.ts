import type { Post } from '@wayword/contract/post';
import { useMemo } from 'react';

import type { SaveSource } from '@/components/save-to-trip/save-request';
import { useSaveToTrip } from '@/components/save-to-trip/use-save-to-trip';
import { useTrips } from '@/lib/trips/trip-hooks';

import type { PlaceGroup } from './place-groups';

export type PlaceSaving = {
  /** Titles of the trips that contain any tip on `place`. */
  listTripTitles: (place: PlaceGroup) => string[];
  /** Saves the tip `tipId`, or by default the place's first tip. */
  savePlace: (place: PlaceGroup, tipId?: string) => void;
  savePlaces: (places: PlaceGroup[]) => void;
};

function createSource(place: PlaceGroup, sourceId = place.mainTip.id): SaveSource {
  const equivalentIds = place.mentions.map(({ tip }) => tip.id).filter((id) => id !== sourceId);
  return { sourceType: 'answerTip', sourceId, equivalentIds };
}

/** A trip item shows everyone's words on its place, so a place is saved once for all its tips. */
export function usePlaceSaving({ city, country }: Post): PlaceSaving {
  const saveToTrip = useSaveToTrip();
  const trips = useTrips().items;
  const tripSources = useMemo(
    () =>
      trips.map(({ title, items }) => ({
        title,
        sourceIds: new Set(items.map((item) => item.sourceId)),
      })),
    [trips],
  );

  return {
    listTripTitles: ({ mentions }) =>
      tripSources
        .filter(({ sourceIds }) => mentions.some(({ tip }) => sourceIds.has(tip.id)))
        .map(({ title }) => title),
    savePlace: (place, tipId) =>
      saveToTrip({ city, country, sources: [createSource(place, tipId)] }),
    savePlaces: (places) =>
      saveToTrip({ city, country, sources: places.map((place) => createSource(place)) }),
  };
}

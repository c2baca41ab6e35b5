import { countLimits } from '@wayword/contract/limits';
import type { Trip } from '@wayword/contract/trip';
import { router } from 'expo-router';

import { findCachedPost } from '@/lib/posts/cached-posts';
import { usePreference } from '@/lib/preferences/use-preference';
import { useRuntime } from '@/lib/runtime/runtime-context';
import { useMe } from '@/lib/session/session-hooks';
import { useToast } from '@/ui/toast';

import { buildItinerary } from '../trip/itinerary';
import { useRunAction } from '../use-run-action';
import { buildGuideDraft, listGuidePlaces } from './guide-draft';

/**
 * Returns a function that saves a trip's visited places as a draft guide and opens its editor. While
 * that guide is a draft and the trip has the same number of visited places, it opens it again.
 */
export function useTripToGuide(): (trip: Trip) => void {
  const me = useMe();
  const { adapters, store } = useRuntime().services;
  const runAction = useRunAction();
  const showToast = useToast();
  const [tripGuides, setTripGuides] = usePreference('tripGuides');

  function findDraftId(tripId: string, placeCount: number): string | undefined {
    const previous = tripGuides[tripId];
    if (previous?.placeCount !== placeCount) return undefined;
    const guide = findCachedPost(store.getState(), previous.guideId);
    return guide?.status === 'draft' ? guide.id : undefined;
  }

  return function createGuide(trip) {
    const visitedItems = buildItinerary(trip)
      .map(({ item }) => item)
      .filter((item) => item.visited);
    const places = listGuidePlaces(visitedItems, me.id);
    if (places.length === 0)
      return showToast('Tick the places you visited first. They become the guide’s stops.');

    void runAction((actions) => {
      const guideId =
        findDraftId(trip.id, places.length) ??
        actions.createPost(buildGuideDraft(trip, places, adapters.createId));
      setTripGuides({ ...tripGuides, [trip.id]: { guideId, placeCount: places.length } });
      router.navigate(`/guides/${guideId}/edit`);
      if (places.length > countLimits.guideSections) {
        showToast(
          `A guide holds ${countLimits.guideSections} stops, so this one has your first ${countLimits.guideSections}.`,
        );
      }
    });
  };
}

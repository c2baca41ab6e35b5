import { countLimits } from '@wayword/contract/limits';
import type { Trip } from '@wayword/contract/trip';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useRunAction } from '@/components/use-run-action';
import { buildItinerary } from '@/features/trip-detail/plan/itinerary';
import { useAdapters } from '@/lib/runtime/runtime-context';
import { useMe } from '@/lib/session/session-hooks';
import { useToast } from '@/ui/toast';

import { buildGuideDraft, listGuidePlaces } from './guide-draft';

/** Returns a function that saves a trip's visited places as a draft guide and opens its editor. */
export function useTripToGuide(): (trip: Trip) => void {
  const me = useMe();
  const { createId } = useAdapters();
  const runAction = useRunAction();
  const showToast = useToast();

  const isEditorOpenRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isEditorOpenRef.current = false;
    }, []),
  );

  return function createGuide(trip) {
    if (isEditorOpenRef.current) return;
    const visitedItems = buildItinerary(trip)
      .map(({ item }) => item)
      .filter((item) => item.visited);
    const places = listGuidePlaces(visitedItems, me.id);
    if (places.length === 0)
      return showToast('Tick the places you visited first. They become the guide’s stops.');

    void runAction((actions) => {
      const guideId = actions.createPost(buildGuideDraft(trip, places, createId));
      isEditorOpenRef.current = true;
      router.navigate(`/guides/${guideId}/edit`);
      if (places.length > countLimits.guideSections) {
        showToast(
          `A guide holds ${countLimits.guideSections} stops, so this one has your first ${countLimits.guideSections}.`,
        );
      }
    });
  };
}

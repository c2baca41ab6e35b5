import type { Trip } from '@wayword/contract/trip';
import { router } from 'expo-router';

import { useActions } from '@/lib/runtime/use-actions';
import { playLightHaptic } from '@/ui/haptics';
import { useToast } from '@/ui/toast';

import { findCapacityError } from '../trip/trip-capacity';
import type { SaveSource } from './save-request';

type SaveSources = (
  trip: Pick<Trip, 'id' | 'title' | 'items'>,
  sources: readonly SaveSource[],
) => void;

/** Returns a function that adds `sources` to `trip` and shows the outcome in a toast. */
export function useSaveSources(): SaveSources {
  const actions = useActions();
  const showToast = useToast();

  return function saveSources(trip, sources) {
    const viewAction = { label: 'View', onPress: () => router.push(`/trips/${trip.id}`) };
    const inputs = sources.map(({ sourceType, sourceId }) => ({ sourceType, sourceId }));
    const [firstInput] = inputs;
    const capacityError = findCapacityError(trip, inputs.length);
    if (!firstInput) return showToast(`Already in ${trip.title}`, viewAction);
    if (capacityError) return showToast(capacityError, viewAction);

    if (inputs.length === 1) actions.addItem(trip.id, firstInput);
    else actions.addItems(trip.id, inputs);
    playLightHaptic();
    showToast(
      inputs.length === 1
        ? `Saved to ${trip.title}`
        : `Saved ${inputs.length} tips to ${trip.title}`,
      viewAction,
    );
  };
}

import type { Trip } from '@wayword/contract/trip';
import { router } from 'expo-router';

import { playLightHaptic } from '@/ui/haptics';
import { useToast } from '@/ui/toast';

import { useRunAction } from '../use-run-action';
import type { SaveSource } from './save-request';

type SaveSources = (trip: Pick<Trip, 'id' | 'title'>, sources: readonly SaveSource[]) => void;

/** Returns a function that adds `sources` to `trip` and shows the outcome in a toast. */
export function useSaveSources(): SaveSources {
  const runAction = useRunAction();
  const showToast = useToast();

  return function saveSources({ id, title }, sources) {
    const viewAction = { label: 'View', onPress: () => router.navigate(`/trips/${id}`) };
    if (sources.length === 0) return showToast(`Already in ${title}`, viewAction);

    void runAction((actions) => {
      actions.addItems(
        id,
        sources.map(({ sourceType, sourceId }) => ({ sourceType, sourceId })),
      );
      playLightHaptic();
      showToast(
        sources.length === 1 ? `Saved to ${title}` : `Saved ${sources.length} tips to ${title}`,
        viewAction,
      );
    });
  };
}

import type { TripItem } from '@wayword/contract/trip-item';

import { useToast } from '@/ui/toast';

import { useRunAction } from '../use-run-action';

/** Returns a function that removes `item` and shows `message` with Undo. */
export function useRemoveItem(): (item: TripItem, message: string) => void {
  const runAction = useRunAction();
  const showToast = useToast();
  return function removeItem(item, message) {
    const restoreItem = (): Promise<void> =>
      runAction((actions) => actions.restoreItem(item.tripId, item));
    void runAction((actions) => {
      actions.removeItem(item.tripId, item.id);
      showToast(message, { label: 'Undo', onPress: restoreItem });
    });
  };
}

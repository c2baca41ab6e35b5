import type { TripItem } from '@wayword/contract/trip-item';

import { useActions } from '@/lib/runtime/use-actions';
import { useToast } from '@/ui/toast';

/** Returns a function that removes `item` and shows `message` with Undo. */
export function useRemoveItem(): (item: TripItem, message: string) => void {
  const actions = useActions();
  const showToast = useToast();
  return function removeItem(item, message) {
    actions.removeItem(item.tripId, item.id);
    showToast(message, { label: 'Undo', onPress: () => actions.restoreItem(item.tripId, item) });
  };
}

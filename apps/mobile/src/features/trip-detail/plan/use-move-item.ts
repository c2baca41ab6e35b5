import type { TripItem } from '@wayword/contract/trip-item';

import { useRunAction } from '@/components/use-run-action';

import { planMove, type MoveTarget } from './item-moves';
import type { Plan } from './use-plan';

export function useMoveItem({
  trip,
  itinerary,
}: Plan): (item: TripItem, target: MoveTarget) => void {
  const runAction = useRunAction();
  return function moveItem(item, target) {
    void runAction((actions) => {
      for (const { itemId, changes } of planMove(itinerary, item, target)) {
        actions.editItem(trip.id, itemId, changes);
      }
    });
  };
}

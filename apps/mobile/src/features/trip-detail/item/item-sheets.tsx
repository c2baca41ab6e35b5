import { getCoordinates, type Coordinates } from '@wayword/contract/coordinates';
import type { Trip } from '@wayword/contract/trip';
import type { ItemChanges, TripItem } from '@wayword/contract/trip-item';
import { useEffect, type ReactNode } from 'react';

import { CategoryChips } from '@/components/category-chips';
import { PinPicker } from '@/components/map/pin-picker';
import { useRunAction } from '@/components/use-run-action';
import { useActions } from '@/lib/runtime/use-actions';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

import type { Plan } from '../plan/use-plan';
import { ItemDetailsSheet } from './item-details-sheet';
import { ItemFormSheet } from './item-form-sheet';
import { getItemFormValues } from './item-form-values';
import type { ItemSheetKind, ItemSheetRequest, OpenItemSheet } from './item-sheet-request';
import { MoveSheet } from './move-sheet';
import { useNearbyPins } from './use-nearby-pins';

type ItemPinPickerProps = { trip: Trip; item: TripItem; onConfirm: (pin: Coordinates) => void };

function ItemPinPicker({ trip, item, onConfirm }: ItemPinPickerProps): ReactNode {
  const nearbyPins = useNearbyPins(trip);
  return (
    <PinPicker initialPin={getCoordinates(item)} nearbyPins={nearbyPins} onConfirm={onConfirm} />
  );
}

type ItemSheetsProps = {
  plan: Plan;
  /** The latest request. It outlives `isOpen`, so that its sheet can animate out. */
  request: ItemSheetRequest;
  isOpen: boolean;
  onOpenSheet: OpenItemSheet;
  onClose: () => void;
};

/** When a member removes the item, its sheet closes, except the form, which holds typed text. */
export function ItemSheets({
  plan,
  request,
  isOpen,
  onOpenSheet,
  onClose,
}: ItemSheetsProps): ReactNode {
  const actions = useActions();
  const runAction = useRunAction();
  const showToast = useToast();
  const entry = isOpen ? plan.itinerary.find(({ item }) => item.id === request.item.id) : undefined;
  const item = entry?.item ?? request.item;
  const mustClose = isOpen && entry === undefined && request.kind !== 'edit';

  useEffect(() => {
    if (!mustClose) return;
    onClose();
    showToast('That’s no longer in this trip.');
  }, [mustClose, onClose, showToast]);

  function getSheetProps(kind: ItemSheetKind): { visible: boolean; onClose: () => void } {
    return { visible: isOpen && request.kind === kind, onClose };
  }

  function saveChanges(changes: ItemChanges): void {
    actions.editItem(item.tripId, request.item, changes);
    onClose();
  }

  return (
    <>
      <ItemDetailsSheet
        {...getSheetProps('details')}
        plan={plan}
        item={item}
        onOpenSheet={onOpenSheet}
      />
      <ItemFormSheet
        {...getSheetProps('edit')}
        title="Edit"
        submitLabel="Save"
        plan={plan}
        initialValues={getItemFormValues(request.item)}
        replacedText={item}
        onSubmit={saveChanges}
      />
      <MoveSheet {...getSheetProps('move')} plan={plan} item={item} day={entry?.day ?? null} />
      <Sheet {...getSheetProps('category')} title={item.title}>
        <CategoryChips
          role="radio"
          label="Category"
          selected={item.category ? [item.category] : []}
          onToggle={(category) => runAction(() => saveChanges({ category }))}
        />
      </Sheet>
      <Sheet {...getSheetProps('pin')} tall title={`Pin ${item.title}`}>
        <ItemPinPicker
          trip={plan.trip}
          item={item}
          onConfirm={(pin) => runAction(() => saveChanges(pin))}
        />
      </Sheet>
    </>
  );
}

import { getCoordinates } from '@wayword/contract/coordinates';
import type { ItemChanges } from '@wayword/contract/trip-item';
import { useEffect, type ReactNode } from 'react';

import { CategoryChips } from '@/components/category-chips';
import { PinPicker } from '@/components/map/pin-picker';
import { useRunAction } from '@/components/use-run-action';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

import { listPins } from '../plan/itinerary';
import type { Plan } from '../plan/use-plan';
import { ItemDetailsSheet } from './item-details-sheet';
import { ItemFormSheet } from './item-form-sheet';
import { getItemFormValues } from './item-form-values';
import type { ItemSheetKind, ItemSheetRequest, OpenItemSheet } from './item-sheet-request';
import { MoveSheet } from './move-sheet';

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
  const runAction = useRunAction();
  const showToast = useToast();
  const entry = plan.itinerary.find(({ item }) => item.id === request.item.id);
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
    void runAction((actions) => {
      actions.editItem(item.tripId, request.item, changes);
      onClose();
    });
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
      {entry && <MoveSheet {...getSheetProps('move')} plan={plan} entry={entry} />}
      <Sheet {...getSheetProps('category')} title={item.title}>
        <CategoryChips
          role="radio"
          label="Category"
          selected={item.category ? [item.category] : []}
          onToggle={(category) => saveChanges({ category })}
        />
      </Sheet>
      <Sheet {...getSheetProps('pin')} tall title={`Pin ${item.title}`}>
        {isOpen && request.kind === 'pin' && (
          <PinPicker
            initialPin={getCoordinates(item)}
            nearbyPins={listPins(plan.itinerary)}
            onConfirm={saveChanges}
          />
        )}
      </Sheet>
    </>
  );
}

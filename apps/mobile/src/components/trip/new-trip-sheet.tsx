import type { TripDetails } from '@wayword/contract/trip';
import { useEffect, type ReactNode } from 'react';

import { useActions } from '@/lib/runtime/use-actions';
import { FormError } from '@/ui/form-error';
import { Sheet } from '@/ui/sheet';
import { SubmitButton } from '@/ui/submit-button';
import { useGuardedClose } from '@/ui/use-discard-guard';

import { submitForm } from '../form/submit-form';
import type { Place } from '../place/place-text';
import { TripFields } from './trip-fields';
import { createTripFormValues } from './trip-form-values';
import { useTripForm } from './use-trip-form';

type NewTripSheetProps = {
  visible: boolean;
  onClose: () => void;
  /** The initial destination. */
  place?: Place;
  /** Called after `onClose`. */
  onCreate: (tripId: string, title: string) => void;
};

/** The trip form in a sheet, for screens that ask which trip to save into. */
export function NewTripSheet({ visible, onClose, place, onCreate }: NewTripSheetProps): ReactNode {
  const actions = useActions();
  const form = useTripForm(createTripFormValues(place));
  const { control, formState, reset } = form;
  const requestClose = useGuardedClose(visible && formState.isDirty, onClose);
  const { city = '', country = null } = place ?? {};

  useEffect(() => {
    if (visible) reset(createTripFormValues({ city, country }));
  }, [visible, city, country, reset]);

  function createTrip(details: TripDetails): void {
    const tripId = actions.createTrip(details);
    onClose();
    onCreate(tripId, details.title);
  }

  return (
    <Sheet
      title="New trip"
      visible={visible}
      onClose={requestClose}
      footer={
        <>
          <FormError control={control} />
          <SubmitButton
            control={control}
            label="Create trip"
            onPress={() => submitForm(form, createTrip)}
          />
        </>
      }
    >
      <TripFields control={control} />
    </Sheet>
  );
}

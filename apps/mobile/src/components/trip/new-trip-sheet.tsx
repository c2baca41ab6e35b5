import { useEffect, type ReactNode } from 'react';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { useGuardedClose } from '@/ui/use-discard-guard';

import type { Place } from '../place/place-text';
import { useRunAction } from '../use-run-action';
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
  const runAction = useRunAction();
  const { control, formState, handleSubmit, reset } = useTripForm(createTripFormValues(place));
  const requestClose = useGuardedClose(formState.isDirty, onClose);
  const { city = '', country = null } = place ?? {};

  useEffect(() => {
    if (visible) reset(createTripFormValues({ city, country }));
  }, [visible, city, country, reset]);

  const createTrip = handleSubmit((details) =>
    runAction((actions) => {
      const tripId = actions.createTrip(details);
      onClose();
      onCreate(tripId, details.title);
    }),
  );

  return (
    <Sheet
      title="New trip"
      visible={visible}
      onClose={requestClose}
      footer={<Button label="Create trip" onPress={() => createTrip()} />}
    >
      <TripFields control={control} />
    </Sheet>
  );
}

import type { Trip } from '@wayword/contract/trip';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { OfflineBanner } from '@/components/offline-banner';
import { TripFields } from '@/components/trip/trip-fields';
import { getTripFormValues } from '@/components/trip/trip-form-values';
import { useTripForm } from '@/components/trip/use-trip-form';
import { useRunAction } from '@/components/use-run-action';
import { TripLoader } from '@/features/trips/trip-loader';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/use-discard-guard';

import { describeDisplacedItems, diffTripDetails } from './trip-changes';

export function EditTripScreen(): ReactNode {
  return <TripLoader>{(trip) => <EditTripForm trip={trip} />}</TripLoader>;
}

function EditTripForm({ trip }: { trip: Trip }): ReactNode {
  const runAction = useRunAction();
  const showToast = useToast();
  const [initialTrip] = useState(trip);
  const { control, formState, handleSubmit } = useTripForm(getTripFormValues(initialTrip));
  const disableGuard = useDiscardGuard(formState.isDirty);
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const warning = describeDisplacedItems(trip.items, { startDate, endDate }, 'will move');

  const saveTrip = handleSubmit((details) =>
    runAction((actions) => {
      const changes = diffTripDetails(initialTrip, details);
      const outcome = describeDisplacedItems(trip.items, changes, 'moved');
      actions.editTrip(trip.id, changes);
      disableGuard();
      navigateBack(`/trips/${trip.id}`);
      if (outcome !== null) showToast(outcome);
    }),
  );

  return (
    <FormScreen
      title="Edit trip"
      fallbackHref={`/trips/${trip.id}`}
      banner={<OfflineBanner />}
      footer={<Button label="Save changes" onPress={() => saveTrip()} />}
    >
      <TripFields
        control={control}
        datesNotice={warning !== null && <Notice message={warning} />}
      />
    </FormScreen>
  );
}

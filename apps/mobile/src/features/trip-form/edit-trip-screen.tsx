import type { Trip, TripDetails } from '@wayword/contract/trip';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { submitForm } from '@/components/form/submit-form';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { TripFields } from '@/components/trip/trip-fields';
import { getTripFormValues } from '@/components/trip/trip-form-values';
import { TripLoader } from '@/components/trip/trip-loader';
import { useTripForm } from '@/components/trip/use-trip-form';
import { useActions } from '@/lib/runtime/use-actions';
import { FormError } from '@/ui/form-error';
import { FormScreen } from '@/ui/form-screen';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';
import { SubmitButton } from '@/ui/submit-button';
import { useToast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/use-discard-guard';

import { describeDisplacedItems, diffTripDetails } from './trip-changes';

export function EditTripScreen(): ReactNode {
  return <TripLoader>{(trip) => <EditTripForm trip={trip} />}</TripLoader>;
}

function EditTripForm({ trip }: { trip: Trip }): ReactNode {
  const actions = useActions();
  const showToast = useToast();
  const [initialTrip] = useState(trip);
  const form = useTripForm(getTripFormValues(initialTrip));
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const warning = describeDisplacedItems(trip.items, { startDate, endDate }, 'will move');

  function saveTrip(details: TripDetails): void {
    const changes = diffTripDetails(initialTrip, details);
    const outcome = describeDisplacedItems(trip.items, changes, 'moved');
    actions.editTrip(trip.id, changes);
    disableGuard();
    navigateBack(`/trips/${trip.id}`);
    if (outcome !== null) showToast(outcome);
  }

  return (
    <FormScreen
      title="Edit trip"
      fallbackHref={`/trips/${trip.id}`}
      banner={<OfflineBanner />}
      footer={
        <>
          <FormError control={control} />
          <SubmitButton
            control={control}
            label="Save changes"
            onPress={() => submitForm(form, saveTrip)}
          />
        </>
      }
    >
      <TripFields
        control={control}
        datesNotice={warning !== null && <Notice message={warning} />}
      />
    </FormScreen>
  );
}

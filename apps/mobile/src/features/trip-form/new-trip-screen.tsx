import { getPostHeading, type Post } from '@wayword/contract/post';
import { formatQuantity } from '@wayword/contract/text';
import type { TripDetails } from '@wayword/contract/trip';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { StartOverButton } from '@/components/form/start-over-button';
import { useFormDraft } from '@/components/form/use-form-draft';
import { FollowedTipsRail } from '@/components/post/followed-tips-rail';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { matchDestination } from '@/components/trip/destination-match';
import { TripFields } from '@/components/trip/trip-fields';
import { createTripFormValues, tripFormSchema } from '@/components/trip/trip-form-values';
import { useActions } from '@/lib/runtime/use-actions';
import { FormError } from '@/ui/form-error';
import { FormScreen } from '@/ui/form-screen';
import { playLightHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/icon-button';
import { SubmitButton } from '@/ui/submit-button';

export function NewTripScreen(): ReactNode {
  const {
    form: { control },
    isRestored,
    discardDraft,
    submitDraft,
  } = useFormDraft('new-trip', tripFormSchema, createTripFormValues());
  const actions = useActions();
  const [destination, country] = useWatch({ control, name: ['destination', 'country'] });
  const [pickedTips, setPickedTips] = useState<Post[]>([]);
  // A tip that was picked for an earlier destination is no longer on screen, so it is left out.
  const selectedTips = pickedTips.filter(
    (tip) => matchDestination({ destination, country }, tip) !== null,
  );

  function toggleTip(tip: Post): void {
    const otherTips = pickedTips.filter(({ id }) => id !== tip.id);
    setPickedTips(otherTips.length < pickedTips.length ? otherTips : [...pickedTips, tip]);
  }

  function createTrip(details: TripDetails): void {
    const tripId = actions.createTrip(details);
    playLightHaptic();
    router.replace(`/trips/${tripId}`);
    actions.addItems(
      tripId,
      selectedTips.map(({ id }) => ({ sourceType: 'post', sourceId: id })),
    );
  }

  return (
    <FormScreen
      title="New trip"
      fallbackHref="/trips"
      banner={<OfflineBanner />}
      actions={isRestored && <StartOverButton onDiscard={discardDraft} />}
      footer={
        <>
          <FormError control={control} />
          <SubmitButton
            control={control}
            label={
              selectedTips.length === 0
                ? 'Create trip'
                : `Create trip with ${formatQuantity(selectedTips.length, 'tip')}`
            }

            onPress={() => submitDraft(createTrip)}
          />
        </>
      }
    >
      <TripFields control={control} />
      <FollowedTipsRail
        city={destination}
        country={country}
        renderAction={(tip) => {
          const isSelected = selectedTips.some(({ id }) => id === tip.id);
          return (
            <IconButton
              role="checkbox"
              aria-checked={isSelected}
              icon={Bookmark}
              label={`Add to this trip: ${getPostHeading(tip)}`}
              color={isSelected ? 'selectedOutline' : 'textMuted'}
              fill={isSelected ? 'selected' : undefined}
              onPress={() => toggleTip(tip)}
            />
          );
        }}
      />
    </FormScreen>
  );
}

import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { StartOverButton } from '@/components/form/start-over-button';
import { useFormDraft } from '@/components/form/use-form-draft';
import { FollowedTipsRail } from '@/components/post/followed-tips-rail';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { useActions } from '@/lib/runtime/use-actions';
import { useTrips } from '@/lib/trips/trip-hooks';
import { useVerbatimParams } from '@/lib/use-verbatim-params';
import { FormError } from '@/ui/form-error';
import { FormScreen } from '@/ui/form-screen';
import { Notice } from '@/ui/notice';
import { SubmitButton } from '@/ui/submit-button';

import { AskFields } from './ask-fields';
import { askFormSchema, createAskFormValues } from './ask-form-values';

export function AskComposerScreen(): ReactNode {
  const { tripId, city, country } = useVerbatimParams();
  const trip = useTrips().items.find(({ id }) => id === tripId);
  const initialValues = createAskFormValues(trip ?? { destination: city, country });
  const actions = useActions();
  const isOnline = useIsOnline();
  const draftKey = `ask:${tripId || city || 'new'}`;
  const {
    form: { control },
    isRestored,
    discardDraft,
    submitDraft,
  } = useFormDraft(draftKey, askFormSchema, initialValues);

  const place = useWatch({ control, name: 'place' });

  function submitAsk(): Promise<void> {
    return submitDraft((ask) => {
      const id = actions.createPost(ask);
      router.replace({ pathname: '/posts/[id]', params: { id, share: 'true' } });
    });
  }

  return (
    <FormScreen
      title="Ask for tips"
      actions={isRestored && <StartOverButton onDiscard={discardDraft} />}
      footer={
        <>
          <FormError control={control} />
          {!isOnline && <Notice message="You’re offline. The link comes when your ask syncs." />}
          <SubmitButton
            control={control}
            label={isOnline ? 'Ask and share the link' : 'Ask when I’m back online'}
            icon={Send}

            onPress={submitAsk}
          />
        </>
      }
    >
      <AskFields control={control} autoFocusQuestion={initialValues.place.city !== ''} />
      <FollowedTipsRail city={place.city} country={place.country} />
    </FormScreen>
  );
}

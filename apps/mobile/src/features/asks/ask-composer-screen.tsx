import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FollowedTipsRail } from '@/components/followed-tips-rail';
import { useFormDraft } from '@/components/use-form-draft';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { useActions } from '@/lib/runtime/use-actions';
import { useTrips } from '@/lib/trips/trip-hooks';
import { useVerbatimParams } from '@/lib/use-verbatim-params';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { HeaderButton } from '@/ui/header-button';
import { Notice } from '@/ui/notice';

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
  const formState = useFormState({ control });
  const place = useWatch({ control, name: 'place' });

  function submitAsk(): Promise<void> {
    return submitDraft((ask) => {
      const id = actions.createPost(ask);
      router.replace({ pathname: '/posts/[id]', params: { id, share: 'true' } });
    });
  }

  const submitError = formState.errors.root?.message;
  return (
    <FormScreen
      title="Ask for tips"
      actions={
        isRestored && <HeaderButton label="Start over" variant="text" onPress={discardDraft} />
      }
      footer={
        <>
          {submitError ? <Notice tone="error" message={submitError} /> : null}
          {!isOnline && <Notice message="You’re offline. The link comes when your ask syncs." />}
          <Button
            label={isOnline ? 'Ask and share the link' : 'Ask when I’m back online'}
            icon={Send}
            loading={formState.isSubmitting || formState.isSubmitSuccessful}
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

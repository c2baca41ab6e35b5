import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FollowedTipsRail } from '@/components/followed-tips-rail';
import { describeError } from '@/lib/api/api-error';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { useDraft } from '@/lib/preferences/use-draft';
import { useActions } from '@/lib/runtime/use-actions';
import { useTrips } from '@/lib/trips/trip-hooks';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { HeaderButton } from '@/ui/header-button';
import { Notice } from '@/ui/notice';

import { AskFields } from './ask-fields';
import { askFormSchema, createAskFormValues, type AskFormValues } from './ask-form-values';

export function AskComposerScreen(): ReactNode {
  const { tripId, city, country } = useLocalSearchParams<{
    tripId?: string;
    city?: string;
    country?: string;
  }>();
  const trip = useTrips().items.find(({ id }) => id === tripId);
  const initialValues = createAskFormValues(trip ?? { destination: city, country });
  const actions = useActions();
  const isOnline = useIsOnline();
  const { initialDraft, saveDraft, clearDraft } = useDraft<AskFormValues>(
    `ask:${tripId || city || 'new'}`,
  );
  const { control, handleSubmit, subscribe, reset, setError, formState } = useForm({
    resolver: zodResolver(askFormSchema),
    defaultValues: initialDraft ?? initialValues,
  });
  const place = useWatch({ control, name: 'place' });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  );

  function discardDraft(): void {
    reset(initialValues);
    clearDraft();
  }

  const submitAsk = handleSubmit((ask) => {
    try {
      const id = actions.createPost(ask);
      clearDraft();
      router.replace({ pathname: '/posts/[id]', params: { id, share: 'true' } });
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  const submitError = formState.errors.root?.message;
  return (
    <FormScreen
      title="Ask for tips"
      actions={
        initialDraft && <HeaderButton label="Start over" variant="text" onPress={discardDraft} />
      }
      footer={
        <>
          {submitError ? <Notice tone="error" message={submitError} /> : null}
          {!isOnline && <Notice message="You’re offline. The link comes when your ask syncs." />}
          <Button
            label={isOnline ? 'Ask and share the link' : 'Ask when I’m back online'}
            icon={Send}
            loading={formState.isSubmitting || formState.isSubmitSuccessful}
            onPress={() => submitAsk()}
          />
        </>
      }
    >
      <AskFields control={control} autoFocusQuestion={initialValues.place.city !== ''} />
      <FollowedTipsRail city={place.city} country={place.country} />
    </FormScreen>
  );
}

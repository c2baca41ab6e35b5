import { useEffect, useRef, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { Header } from '@/ui/header';
import { HeaderButton } from '@/ui/header-button';
import { PageHeading } from '@/ui/page-heading';
import { Screen } from '@/ui/screen';
import { Wordmark } from '@/ui/wordmark';

import { suggestHandle } from './handle-suggestion';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen(): ReactNode {
  const actions = useActions();
  const { form, submitProfile } = useProfileForm();
  const { isSubmitting } = useFormState({ control: form.control });

  // The handle follows the name until the user types their own.
  const suggestion = suggestHandle(useWatch({ control: form.control, name: 'displayName' }) ?? '');
  const previousSuggestionRef = useRef('');
  useEffect(() => {
    if (form.getValues('handle') === previousSuggestionRef.current) {
      form.setValue('handle', suggestion);
      if (suggestion !== '') form.clearErrors('handle');
    }
    previousSuggestionRef.current = suggestion;
  }, [form, suggestion]);

  return (
    <Screen
      scroll
      header={
        <Header
          leading="none"
          actions={
            <HeaderButton label="Sign out" variant="text" onPress={() => actions.signOut()} />
          }
        >
          <Wordmark />
        </Header>
      }
      footer={
        <Button label="Start exploring" loading={isSubmitting} onPress={() => submitProfile()} />
      }
    >
      <PageHeading title="Set up your profile">Friends see this on your asks and tips.</PageHeading>
      <ProfileFields form={form} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { ProfileFields } from '@/features/profile/profile-fields';
import { useProfileForm } from '@/features/profile/use-profile-form';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { Header } from '@/ui/header';
import { HeaderButton } from '@/ui/header-button';
import { Screen } from '@/ui/screen';
import { Wordmark } from '@/ui/wordmark';

import { AuthHeading } from './auth-heading';

export function ProfileSetupScreen(): ReactNode {
  const actions = useActions();
  const { form, submitProfile } = useProfileForm();
  const { isSubmitting } = useFormState({ control: form.control });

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
      <AuthHeading title="Set up your profile">
        This is how friends know that an ask or a tip is from you.
      </AuthHeading>
      <ProfileFields form={form} />
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { navigateBack } from '@/ui/navigate-back';
import { useDiscardGuard } from '@/ui/use-discard-guard';

import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen(): ReactNode {
  const { form, submitProfile } = useProfileForm();
  const { isDirty, isSubmitting } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);

  function closeScreen(): void {
    disableGuard();
    navigateBack('/profile');
  }

  return (
    <FormScreen
      title="Edit profile"
      fallbackHref="/profile"
      banner={<OfflineBanner />}
      footer={
        <Button
          label="Save changes"
          loading={isSubmitting}
          onPress={() => submitProfile(closeScreen)}
        />
      }
    >
      <ProfileFields form={form} hasBio />
    </FormScreen>
  );
}

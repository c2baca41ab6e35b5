import { textLimits } from '@wayword/contract/limits';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AvatarPicker } from '@/components/photos/avatar-picker';
import { useMe } from '@/lib/session/session-hooks';
import { FormError } from '@/ui/form-error';
import { FormTextField } from '@/ui/form-text-field';

import { HomeCityField } from './home-city-field';
import type { ProfileForm } from './use-profile-form';

type ProfileFieldsProps = { form: ProfileForm; hasBio?: boolean };

export function ProfileFields({
  form: { control, setValue },
  hasBio,
}: ProfileFieldsProps): ReactNode {
  const [avatarUrl, setAvatarUrl] = useState(useMe().avatarUrl);
  const displayName = useWatch({ control, name: 'displayName' });

  return (
    <>
      <AvatarPicker
        name={displayName ?? ''}
        imageUrl={avatarUrl}
        onChange={(photo) => {
          setAvatarUrl(photo?.cardUrl ?? null);
          setValue('avatarPhotoId', photo?.id ?? null, { shouldDirty: true });
        }}
      />
      <FormError control={control} />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        hint="Letters, digits and _. Friends can find you by it."
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <HomeCityField control={control} />
      {hasBio && (
        <FormTextField
          control={control}
          name="bio"
          label="Bio (optional)"
          placeholder="What do you travel for?"
          multiline
          limit={textLimits.bio}
        />
      )}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { accountChangesSchema } from '@wayword/contract/user';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { toApiError } from '@/lib/api/api-error';
import { diffFields } from '@/lib/changed-fields';
import { useActions } from '@/lib/runtime/use-actions';
import { useMe } from '@/lib/session/session-hooks';

const profileFormSchema = accountChangesSchema.omit({ emailOnAnswers: true });
const textFieldNames = ['displayName', 'handle', 'homeCity', 'bio'] as const;

export type ProfileForm = UseFormReturn<z.infer<typeof profileFormSchema>>;

type ProfileFormResult = {
  form: ProfileForm;
  /** Validates, and saves the changed fields. A refusal is set on its field, or else on the form's `root`. */
  submitProfile(onSaved?: () => void): Promise<void>;
};

export function useProfileForm(): ProfileFormResult {
  const me = useMe();
  const actions = useActions();
  const form: ProfileForm = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: me.displayName ?? '',
      handle: me.handle ?? '',
      homeCity: me.homeCity ?? '',
      bio: me.bio ?? '',
    },
  });

  function submitProfile(onSaved?: () => void): Promise<void> {
    return form.handleSubmit(async (values) => {
      try {
        await actions.updateProfile(diffFields(form.formState.defaultValues ?? {}, values));
        onSaved?.();
      } catch (error) {
        const { message, fields = {} } = toApiError(error);
        const name = textFieldNames.find((fieldName) => fieldName in fields);
        if (name) form.setError(name, { message: fields[name] }, { shouldFocus: true });
        else form.setError('root', { message });
      }
    })();
  }

  return { form, submitProfile };
}

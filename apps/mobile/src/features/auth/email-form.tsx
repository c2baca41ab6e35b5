import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@wayword/contract/auth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { submitForm } from '@/components/form/submit-form';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Notice } from '@/ui/notice';

export function EmailForm(): ReactNode {
  const actions = useActions();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });

  const { control, formState } = form;

  function requestCode(): Promise<void> {
    return submitForm(form, async ({ email }) => {
      await actions.requestCode(email);
      router.navigate({ pathname: '/code', params: { email } });
    });
  }

  const submitError = formState.errors.root?.message;
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : () => requestCode()}
      />
      {submitError ? (
        <Notice
          tone="error"
          message={submitError}
          action={{ label: 'Try again', onPress: requestCode }}
        />
      ) : null}
      <Button
        label="Send me a code"
        loading={formState.isSubmitting}
        onPress={() => requestCode()}
      />
    </>
  );
}

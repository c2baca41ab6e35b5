import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@wayword/contract/auth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@/lib/api/api-error';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Notice } from '@/ui/notice';

export function EmailForm(): ReactNode {
  const actions = useActions();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await actions.requestCode(email);
      router.navigate({ pathname: '/code', params: { email } });
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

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

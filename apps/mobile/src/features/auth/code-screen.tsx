import { emailSchema, SIGN_IN_CODE_LENGTH } from '@wayword/contract/auth';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { describeError, hasErrorCode } from '@/lib/api/api-error';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Notice } from '@/ui/notice';
import { PageHeading } from '@/ui/page-heading';
import { Text } from '@/ui/text';

import { CodeInput } from './code-input';
import { ResendCodeButton } from './resend-code-button';

export function CodeScreen(): ReactNode {
  const email = emailSchema.safeParse(useLocalSearchParams().email).data;
  return email ? <CodeForm email={email} /> : <Redirect href="/welcome" />;
}

function CodeForm({ email }: { email: string }): ReactNode {
  const actions = useActions();
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [errors, setErrors] = useState<{ code?: string; request?: string }>({});

  async function verifyCode(enteredCode: string): Promise<void> {
    setIsVerifying(true);
    setErrors({});
    try {
      await actions.verifyCode(email, enteredCode);
    } catch (error) {
      const isCodeInvalid = hasErrorCode(error, 'invalid_code');
      if (isCodeInvalid) setCode('');
      setErrors({ [isCodeInvalid ? 'code' : 'request']: describeError(error) });
    } finally {
      setIsVerifying(false);
    }
  }

  function changeCode(enteredCode: string): void {
    if (isVerifying) return;
    setCode(enteredCode);
    setErrors({});
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) void verifyCode(enteredCode);
  }

  return (
    <FormScreen leading="back" fallbackHref="/welcome">
      <PageHeading title="Check your inbox">
        We sent a {SIGN_IN_CODE_LENGTH}-digit code to{' '}
        <Text weight={700} color="textStrong">
          {email}
        </Text>
        . It works for 10 minutes.
      </PageHeading>
      <CodeInput value={code} onChange={changeCode} error={errors.code} />
      {errors.request ? (
        <Notice
          tone="error"
          message={errors.request}
          action={{ label: 'Try again', onPress: () => verifyCode(code) }}
        />
      ) : null}
      <Button
        label="Sign in"
        loading={isVerifying}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </FormScreen>
  );
}

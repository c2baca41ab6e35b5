import { useEffect, useState, type ReactNode } from 'react';

import { describeError } from '@/lib/api/api-error';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { useToast } from '@/ui/toast';

/** An address receives only a few codes an hour, which repeated presses would use up. */
const COOLDOWN_MS = 30_000;

type ResendCodeButtonProps = { email: string; onSent: () => void };

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const actions = useActions();
  const showToast = useToast();
  const [status, setStatus] = useState<'ready' | 'sending' | 'sent'>('ready');

  useEffect(() => {
    if (status !== 'sent') return;
    const timer = setTimeout(() => setStatus('ready'), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function resendCode(): Promise<void> {
    setStatus('sending');
    try {
      await actions.requestCode(email);
      setStatus('sent');
      onSent();
    } catch (error) {
      setStatus('ready');
      showToast(describeError(error));
    }
  }

  return (
    <Button
      label={status === 'sent' ? 'A new code is on its way' : 'Send a new code'}
      variant="text"
      loading={status === 'sending'}
      disabled={status === 'sent'}
      onPress={resendCode}
    />
  );
}

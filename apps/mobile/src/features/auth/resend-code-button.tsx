import { useEffect, useState, type ReactNode } from 'react';

import { usePendingAction } from '@/components/use-run-action';
import { Button } from '@/ui/button';

/** An address receives only a few codes an hour, which repeated presses would use up. */
const RESEND_INTERVAL_MS = 30_000;

type ResendCodeButtonProps = { email: string; onSent: () => void };

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const [isSending, runAction] = usePendingAction();
  const [isSent, setIsSent] = useState(false);

  useEffect(() => {
    if (!isSent) return;
    const timer = setTimeout(() => setIsSent(false), RESEND_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isSent]);

  function resendCode(): Promise<void> {
    return runAction(async (actions) => {
      await actions.requestCode(email);
      setIsSent(true);
      onSent();
    });
  }

  return (
    <Button
      label={isSent ? 'A new code is on its way' : 'Send a new code'}
      variant="text"
      loading={isSending}
      disabled={isSent}
      onPress={resendCode}
    />
  );
}

import type { IdentityProvider } from '@wayword/contract/server-config';
import { useEffect, useRef, useState } from 'react';

import { ApiError, describeError } from '@/lib/api/api-error';
import { useActions } from '@/lib/runtime/use-actions';

import { prepareAuthorization, requestIdToken, type Authorization } from './provider-authorization';

type ProviderSignIn = {
  signIn: () => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
};

export function useProviderSignIn({
  id,
  name,
  issuer,
  clientId,
}: IdentityProvider): ProviderSignIn {
  const actions = useActions();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const preparedRef = useRef<Promise<Authorization | null>>(null);

  // Browsers block a popup that opens long after the press, so each attempt is prepared before it.
  useEffect(() => {
    if (!isPending)
      preparedRef.current = prepareAuthorization({ issuer, clientId }).catch(() => null);
  }, [isPending, issuer, clientId]);

  async function signIn(): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      const authorization =
        (await preparedRef.current) ?? (await prepareAuthorization({ issuer, clientId }));
      const idToken = await requestIdToken(authorization);
      if (idToken !== null) await actions.signInWithProvider(id, idToken);
    } catch (error) {
      setErrorMessage(
        error instanceof ApiError ? describeError(error) : `Signing in with ${name} didn’t work.`,
      );
    } finally {
      setIsPending(false);
    }
  }

  return { signIn, isPending, errorMessage };
}

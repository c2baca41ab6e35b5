import { useEffect, useState } from 'react';

import { useRuntime } from '../runtime/runtime-context';
import { useSessionStatus } from '../session/session-hooks';

/** The ask behind an answer link: undefined while loading, and null if the app cannot show it. */
export function useLinkedAskId(token: string): string | null | undefined {
  const { callApi } = useRuntime().services;
  const isSignedIn = useSessionStatus() === 'signedIn';
  const [result, setResult] = useState<{ token: string; askId: string | null }>();

  useEffect(() => {
    if (!isSignedIn) return;
    callApi('resolveAnswerLink', { path: { token } }).then(
      ({ postId }) => setResult({ token, askId: postId }),
      () => setResult({ token, askId: null }),
    );
  }, [callApi, isSignedIn, token]);

  if (!isSignedIn) return null;
  return result?.token === token ? result.askId : undefined;
}

import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSessionStatus } from '@/lib/session/session-hooks';

import { getRequiredStatus } from './route-access';
import { SessionRedirect } from './session-redirect';

type RouteGuardProps = { routeName: string; children: ReactNode };

/**
 * Renders a screen only in the session status that it requires. The screen also waits for its
 * first focus, so that a deep link does not pay for rendering the feed below it.
 */
export function RouteGuard({ routeName, children }: RouteGuardProps): ReactNode {
  const status = useSessionStatus();
  const isFocused = useIsFocused();
  const [hasRendered, setHasRendered] = useState(false);
  const requiredStatus = getRequiredStatus(routeName) ?? status;

  if (status !== requiredStatus) {
    // The screen on which a session ended belongs to that account, so it is never resumed.
    const shouldResume = requiredStatus === 'signedIn' && !hasRendered;
    return isFocused ? <SessionRedirect shouldResume={shouldResume} /> : null;
  }
  if (isFocused && !hasRendered) setHasRendered(true);
  return hasRendered ? children : null;
}

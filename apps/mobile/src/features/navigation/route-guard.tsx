import { useIsFocused } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';

import { useSessionStatus } from '@/lib/session/session-hooks';
import { selectAccountId } from '@/lib/session/session-slice';
import { useAppSelector } from '@/lib/store/use-app-selector';

import { getRequiredStatus } from './route-access';
import { SessionRedirect } from './session-redirect';

type RouteGuardProps = { routeName: string; children: ReactNode };

/**
 * Renders a screen only in the session status that it requires. The screen also waits for its
 * first focus, so that a deep link does not render the feed below it.
 */
export function RouteGuard({ routeName, children }: RouteGuardProps): ReactNode {
  const status = useSessionStatus();
  const accountId = useAppSelector(selectAccountId);
  const isFocused = useIsFocused();
  const [hasRendered, setHasRendered] = useState(false);
  const requiredStatus = getRequiredStatus(routeName) ?? status;

  if (status !== requiredStatus) {
    // The screen on which a session ended belongs to that account, so it is never resumed.
    const shouldResume = requiredStatus === 'signedIn' && !hasRendered;
    return isFocused ? <SessionRedirect shouldResume={shouldResume} /> : null;
  }
  if (isFocused && !hasRendered) setHasRendered(true);
  // Another browser tab can replace the account, whose text must not stay in an open form.
  return hasRendered ? <Fragment key={accountId}>{children}</Fragment> : null;
}

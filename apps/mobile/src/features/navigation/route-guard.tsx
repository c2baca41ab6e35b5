import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSessionStatus } from '@/lib/session/session-hooks';

import { getRequiredStatus } from './route-access';

type RouteGuardProps = { routeName: string; children: ReactNode };

/**
 * Renders a screen only in the session status that it requires. The screen also waits for its
 * first focus, so that a deep link does not pay for rendering the feed below it.
 */
export function RouteGuard({ routeName, children }: RouteGuardProps): ReactNode {
  const status = useSessionStatus();
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  const requiredStatus = getRequiredStatus(routeName) ?? status;
  return hasBeenFocused && status === requiredStatus ? children : null;
}

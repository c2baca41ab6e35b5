import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { usePreference } from '@/lib/preferences/use-preference';
import { useSessionStatus } from '@/lib/session/session-hooks';

import { createRouteLink, getRequiredStatus, homePaths } from './route-access';

/**
 * Replaces a route that the session status does not allow with that status's first screen. A link
 * that is opened too early is stored on the device, and reopened once the profile is complete.
 */
export function SessionRedirect(): null {
  const status = useSessionStatus();
  const pathname = usePathname();
  const segments = useSegments();
  const params = useGlobalSearchParams();
  const [resumeLink, setResumeLink] = usePreference('resumeLink');
  const previousStatusRef = useRef(status);
  const requiredStatus = getRequiredStatus(segments.join('/')) ?? status;

  const redirectToHome = useEffectEvent((hasSessionEnded: boolean) => {
    // The screen on which a session ended belongs to that account, so it is never resumed.
    if (requiredStatus === 'signedIn' && !hasSessionEnded && pathname !== homePaths.signedIn) {
      setResumeLink(createRouteLink({ pathname, segments, params }));
    }
    if (router.canDismiss()) router.dismissAll();
    router.replace(homePaths[status]);
    if (status === 'signedIn' && resumeLink) {
      setResumeLink(null);
      router.push(resumeLink);
    }
  });

  useEffect(() => {
    if (status !== requiredStatus) redirectToHome(previousStatusRef.current === 'signedIn');
    previousStatusRef.current = status;
  }, [status, requiredStatus]);

  return null;
}

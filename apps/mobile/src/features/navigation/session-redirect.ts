import { router, useNavigation, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { usePreference } from '@/lib/preferences/use-preference';
import { useSessionStatus } from '@/lib/session/session-hooks';
import { useVerbatimParams } from '@/lib/use-verbatim-params';

import { createRouteLink, homePaths } from './route-access';

/**
 * Replaces the stack with the first screen of the session status. With `shouldResume`, the current
 * route is stored on the device, and reopened once the profile is complete.
 */
export function SessionRedirect({ shouldResume }: { shouldResume: boolean }): null {
  const status = useSessionStatus();
  const navigation = useNavigation();
  const pathname = usePathname();
  const segments = useSegments();
  const params = useVerbatimParams();
  const [resumeLink, setResumeLink] = usePreference('resumeLink');

  const redirectToHome = useEffectEvent(() => {
    if (shouldResume && pathname !== homePaths.signedIn) {
      setResumeLink(createRouteLink({ pathname, segments, params }));
    }
    // `router.canDismiss()` is false on a cold start, even with the tabs below a deep link.
    if (navigation.canGoBack()) router.dismissAll();
    router.replace(homePaths[status]);
    if (status === 'signedIn' && resumeLink) {
      setResumeLink(null);
      router.navigate(resumeLink);
    }
  });
  useEffect(() => redirectToHome(), [status]);

  return null;
}

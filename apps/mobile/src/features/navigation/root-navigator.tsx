import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useIsMotionReduced } from '@/ui/theme/reduced-motion';

/** Screens must not use a modal `presentation`: on iOS it would cover sheets and toasts. */
export function RootNavigator(): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => hideSplashScreen(), []);

  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    />
  );
}

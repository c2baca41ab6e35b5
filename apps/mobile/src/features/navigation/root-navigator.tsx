import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useIsMotionReduced } from '@/ui/theme/reduced-motion';

import { RouteGuard } from './route-guard';
import { Scene, SCENE_PRESENTATION } from './scene';

/** Forms whose header has Close instead of Back. */
const FORM_ROUTE_NAME = /(^|\/)(new|edit|edit-profile|answer|save|paste-message|import)$/;

export function RootNavigator(): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => hideSplashScreen(), []);

  function getAnimation(routeName: string): 'fade' | 'slide_from_bottom' | 'default' {
    if (isMotionReduced) return 'fade';
    return FORM_ROUTE_NAME.test(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation: SCENE_PRESENTATION,
        animation: getAnimation(route.name),
      })}
      screenLayout={({ route, children }) => (
        <Scene>
          <RouteGuard routeName={route.name}>{children}</RouteGuard>
        </Scene>
      )}
    />
  );
}

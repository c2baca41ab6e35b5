import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '@/ui/inert-view';

import { TabBar } from './tab-bar';

/** A tab stays mounted to keep its scroll position, so it must not take focus while covered. */
function TabScene({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <InertView inert={!isFocused} style={StyleSheet.absoluteFill}>
      {children}
    </InertView>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

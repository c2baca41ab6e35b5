import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Scene } from './scene';
import { TabBar } from './tab-bar';

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

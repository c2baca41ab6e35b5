import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { SaveToTripProvider } from '@/components/save-to-trip/save-to-trip-provider';
import { RootNavigator } from '@/features/navigation/root-navigator';
import { UiProvider } from '@/ui/ui-provider';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <UiProvider appearance="system">
      <SaveToTripProvider>
        <RootNavigator />
      </SaveToTripProvider>
    </UiProvider>
  );
}

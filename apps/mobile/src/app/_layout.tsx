import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { PushBanners } from '@/components/push-banners';
import { SaveToTripProvider } from '@/components/save-to-trip/save-to-trip-provider';
import { RootNavigator } from '@/features/navigation/root-navigator';
import { usePreference } from '@/lib/preferences/use-preference';
import { UiProvider } from '@/ui/ui-provider';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';

void preventAutoHideAsync();
// On the web, a provider redirects its sign-in popup to this app, which must notify the opener.
maybeCompleteAuthSession();

/** Puts the tabs below a deep link, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const [appearance] = usePreference('appearance');
  return (
    <UiProvider appearance={appearance}>
      <SaveToTripProvider>
        <RootNavigator />
      </SaveToTripProvider>
      <PushBanners />
    </UiProvider>
  );
}

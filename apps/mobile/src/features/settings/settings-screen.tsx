import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';

import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { PreferencesSection } from './preferences-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen
      scroll
      header={<Header title="Settings" fallbackHref="/profile" />}
      banner={<OfflineBanner />}
    >
      <PreferencesSection />
      <DataSection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}

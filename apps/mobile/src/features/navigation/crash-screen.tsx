import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '@/ui/error-state';
import { Screen } from '@/ui/screen';
import { UiProvider } from '@/ui/ui-provider';

/** Replaces the root layout after a render error, so it renders its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <UiProvider appearance="system">
      <Screen scroll>
        <ErrorState
          title="Something went wrong"
          message="Your trips and unsent changes are safe on this device."
          onRetry={retry}
        />
      </Screen>
    </UiProvider>
  );
}

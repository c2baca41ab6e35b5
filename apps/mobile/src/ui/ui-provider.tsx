import type { ReactNode } from 'react';

import { ConfirmProvider } from './confirm';
import { OverlayHost } from './overlay/overlay-host';
import { OverlayStackProvider } from './overlay/overlay-stack';
import type { AppearanceSetting } from './theme/theme';
import { ThemeProvider } from './theme/theme-provider';
import { ToastProvider } from './toast';

type UiProviderProps = { appearance: AppearanceSetting; children: ReactNode };

/** Everything that the primitives need. Sheets see only the contexts provided above this one. */
export function UiProvider({ appearance, children }: UiProviderProps): ReactNode {
  return (
    <ThemeProvider appearance={appearance}>
      <OverlayStackProvider>
        <ToastProvider>
          <ConfirmProvider>
            {(confirmDialog) => (
              <OverlayHost>
                {children}
                {confirmDialog}
              </OverlayHost>
            )}
          </ConfirmProvider>
        </ToastProvider>
      </OverlayStackProvider>
    </ThemeProvider>
  );
}

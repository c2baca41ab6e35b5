import type { PropsWithChildren, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { InertView } from '../inert-view';
import { useHasOpenOverlay } from './overlay-stack';
import { useStyles } from './overlay.styles';

/**
 * Draws overlays above `children` in the same native view tree. Native modals are avoided because
 * iOS refuses to present one, or a system picker, while another is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const hasOpenOverlay = useHasOpenOverlay();
  return (
    <Portal.Host>
      <InertView inert={hasOpenOverlay} style={styles.fill}>
        {children}
      </InertView>
    </Portal.Host>
  );
}

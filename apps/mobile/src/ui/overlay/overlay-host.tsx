import type { PropsWithChildren, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ModalRegion } from './modal-region';
import { useHasOpenOverlay } from './overlay-stack';

function OverlayBackground({ children }: PropsWithChildren): ReactNode {
  return <ModalRegion isActive={!useHasOpenOverlay()}>{children}</ModalRegion>;
}

/**
 * Draws overlays above `children` in the same native view tree. Native modals are avoided because
 * iOS refuses to present one, or a system picker, while another is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  return (
    <Portal.Host>
      <OverlayBackground>{children}</OverlayBackground>
    </Portal.Host>
  );
}

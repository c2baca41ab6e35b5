import type { ReactNode } from 'react';

import { InertView } from '../inert-view';
import { useStyles } from './overlay.styles';

export type ModalRegionProps = { isActive: boolean; children: ReactNode };

/** Fills the window. Unless `isActive`, it takes no touches and is hidden from screen readers. */
export function ModalRegion({ isActive, children }: ModalRegionProps): ReactNode {
  const styles = useStyles();
  return (
    <InertView
      inert={!isActive}
      // A phone delivers a second tap that was hit-tested before `pointerEvents` changed.
      onStartShouldSetResponderCapture={() => !isActive}
      style={[styles.region, !isActive && styles.inactiveRegion]}
    >
      {children}
    </InertView>
  );
}

import type { ReactNode } from 'react';

import { InertView } from '../inert-view';
import { useHasOpenOverlay } from './overlay-stack';
import { useStyles } from './overlay.styles';

/** Hides `children` from screen readers while an overlay covers them. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isCovered = useHasOpenOverlay();
  return (
    <InertView inert={isCovered} style={styles.fill}>
      {children}
    </InertView>
  );
}

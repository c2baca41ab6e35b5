import { radius, sizes, spacing } from '@wayword/tokens';
import type { CSSProperties } from 'react';

import { createStyles } from '@/ui/theme/create-styles';

import { LABEL_WIDTH } from './use-labelled-pin-ids';

/** `zIndex` keeps Leaflet's panes below the controls and sheets that follow the container. */
export const containerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: 'transparent',
};

export const useStyles = createStyles(({ colors }) => ({
  zoomControls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.card,
  },
  labelArea: {
    position: 'absolute',
    top: sizes.touchTarget - spacing.xs,
    left: (sizes.touchTarget - LABEL_WIDTH) / 2,
    width: LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));

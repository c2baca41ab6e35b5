import { fontNames, radius, sizes, spacing, typeScale } from '@wayword/tokens';
import type { CSSProperties } from 'react';

import { createStyles } from '@/ui/theme/create-styles';
import type { Theme } from '@/ui/theme/theme';

import { LABEL_WIDTH } from './use-labelled-pin-ids';

/** `zIndex` keeps Leaflet's panes below the controls and sheets that follow the container. */
export function getContainerStyle({
  colors,
}: Theme): CSSProperties & { '--scale-background': string } {
  return {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    background: 'transparent',
    color: colors.textMuted,
    fontFamily: fontNames[600],
    fontSize: typeScale.tag.fontSize,
    '--scale-background': colors.card,
  };
}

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

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    minWidth: sizes.avatar.sm,
    height: sizes.avatar.sm,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.iconStroke,
    borderColor: colors.card,
  },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));

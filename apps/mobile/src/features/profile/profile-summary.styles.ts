import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  text: { width: '100%', maxWidth: sizes.column },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    width: '100%',
  },
  stat: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.avatar.xl,
    paddingHorizontal: spacing.md,
  },
  action: { minHeight: sizes.touchTarget, marginTop: spacing.xs, paddingHorizontal: spacing.xxxl },
}));

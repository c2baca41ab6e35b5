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
    columnGap: spacing.sm,
    width: '100%',
  },
  stat: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  action: { paddingHorizontal: spacing.xxxl },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  fields: {
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs + spacing.xxs,
  },
  idleContent: { gap: spacing.lg, padding: spacing.gutter },
  section: { paddingTop: spacing.sm },
  recentHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    marginRight: -spacing.sm,
  },
}));

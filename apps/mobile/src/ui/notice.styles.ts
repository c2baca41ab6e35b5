import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  info: { backgroundColor: colors.actionTint },
  error: { backgroundColor: colors.dangerTint },
  message: { flex: 1, paddingVertical: spacing.md },
}));

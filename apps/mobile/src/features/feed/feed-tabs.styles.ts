import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs + spacing.xxs,
  },
  underline: {
    width: spacing.xl,
    height: 3 * sizes.border,
    marginTop: spacing.xxs,
    borderRadius: radius.pill,
  },
  selectedUnderline: { backgroundColor: colors.action },
}));

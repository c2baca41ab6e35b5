import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  balanceCard: { marginTop: spacing.xs, marginBottom: spacing.xl, paddingVertical: spacing.xl },
  rules: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
}));

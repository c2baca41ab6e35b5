import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  countryButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '45%',
    paddingRight: spacing.md,
    paddingLeft: spacing.xs,
    borderRadius: radius.control,
  },
  countryName: { flexShrink: 1 },
}));

import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  screenReaderText: { width: 1, height: 1, opacity: 0 },
  footer: {
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  linkBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },

  fill: { flex: 1, minWidth: 0 },
}));

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  slots: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    minHeight: sizes.tabBar,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  composeButton: {
    width: sizes.touchTarget + spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.action,
    boxShadow: `0 ${spacing.xs}px ${spacing.md}px ${colors.shadow}`,
  },
}));

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: spacing.lg },
  small: { gap: spacing.xs, paddingHorizontal: spacing.md + spacing.xxs },
  primary: { backgroundColor: colors.action },
  tonal: { backgroundColor: colors.actionTint },
  outline: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
  },
  text: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.selected, borderRadius: radius.pill },
  danger: { backgroundColor: colors.danger },
  dangerText: { paddingHorizontal: spacing.sm },
}));

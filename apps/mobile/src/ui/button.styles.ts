import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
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
  textOnly: { paddingHorizontal: spacing.sm },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.control,
  },
  /** A small button is drawn shorter than its touch target. */
  smallBackground: { top: spacing.xs, bottom: spacing.xs },
  primary: { backgroundColor: colors.action },
  tonal: { backgroundColor: colors.actionTint },
  outline: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.selected, borderRadius: radius.pill },
  danger: { backgroundColor: colors.danger },
}));

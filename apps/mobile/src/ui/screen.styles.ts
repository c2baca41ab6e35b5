import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  centered: { width: '100%', alignSelf: 'center' },
  column: { maxWidth: sizes.column },
  wide: { maxWidth: sizes.wideColumn },
  scrollContent: { flexGrow: 1 },
  padded: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));

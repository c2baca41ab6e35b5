import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  stop: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.gutter },
  numberColumn: { alignItems: 'center' },
  number: {
    minWidth: sizes.avatar.sm,
    minHeight: sizes.avatar.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.actionTint,
  },
  line: {
    flex: 1,
    width: sizes.iconStroke,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
  content: { flex: 1, gap: spacing.md, paddingTop: spacing.xxs, paddingBottom: spacing.xxl },
  previewTip: { pointerEvents: 'none' },
  gallery: { borderRadius: radius.card },
}));

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  stamp: {
    marginBottom: spacing.md,
    padding: spacing.xs + spacing.xxs,
    borderWidth: 2 * sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.xs,
    backgroundColor: colors.card,
    transform: [{ rotate: '-5deg' }],
  },
  stampFace: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    backgroundColor: colors.actionTint,
  },
  text: { width: '100%', maxWidth: sizes.dialog },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));

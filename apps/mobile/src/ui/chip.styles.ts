import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.chip,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));

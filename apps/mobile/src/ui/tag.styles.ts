import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.tag,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
}));

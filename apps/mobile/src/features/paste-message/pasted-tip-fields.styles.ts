import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  fields: { flex: 1, gap: spacing.sm },
  noteInput: { minHeight: sizes.field },
}));

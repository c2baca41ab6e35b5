import { radius, sizes } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.actionTint,
  },
  still: { pointerEvents: 'none' },
  list: { height: 'auto' },
}));

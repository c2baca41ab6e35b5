import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -sizes.touchTarget / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  previous: { left: spacing.sm },
  next: { right: spacing.sm },
}));

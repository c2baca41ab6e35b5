import { radius } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  cover: {
    aspectRatio: 2.4,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.actionTint,
  },
  tag: { alignSelf: 'center' },
}));

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  outerRing: {
    width: sizes.postmark,
    height: sizes.postmark,
    padding: spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.airmail,
    borderRadius: radius.pill,
    transform: [{ rotate: '12deg' }],
  },
  innerRing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.airmail,
    borderRadius: radius.pill,
  },
}));

import { fontNames, spacing, typeScale } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  loaded: {
    fontFamily: fontNames.tagline,
    fontWeight: 'normal',
    letterSpacing: 0,
    paddingHorizontal: spacing.xs,
  },
  loading: { fontSize: typeScale.heading.fontSize, opacity: 0 },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  cover: { aspectRatio: 3 / 2, backgroundColor: colors.sunken },
  introduction: { gap: spacing.sm, padding: spacing.gutter, paddingBottom: spacing.xl },
}));

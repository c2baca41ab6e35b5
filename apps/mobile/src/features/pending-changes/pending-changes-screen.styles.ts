import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  heading: { gap: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
}));

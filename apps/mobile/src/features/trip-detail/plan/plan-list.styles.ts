import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  content: { paddingBottom: spacing.xl },
  row: { paddingHorizontal: spacing.gutter, userSelect: 'none' },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));

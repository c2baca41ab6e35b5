import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));

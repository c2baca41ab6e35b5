import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
}));

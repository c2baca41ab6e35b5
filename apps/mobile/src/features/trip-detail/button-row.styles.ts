import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

/** Two buttons of equal width in a footer. */
export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));

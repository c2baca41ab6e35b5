import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
}));

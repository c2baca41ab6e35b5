import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  footer: { paddingVertical: spacing.sm },
}));

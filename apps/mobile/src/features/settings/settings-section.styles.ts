import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  section: { gap: spacing.sm },
  card: { paddingHorizontal: spacing.md + spacing.xxs },
}));

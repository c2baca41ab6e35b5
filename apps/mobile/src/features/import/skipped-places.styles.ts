import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.xxs, marginVertical: spacing.sm },
}));

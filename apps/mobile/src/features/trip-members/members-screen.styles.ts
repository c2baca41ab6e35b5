import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  invite: { gap: spacing.sm, padding: spacing.lg },
  explanation: { marginBottom: spacing.sm },
  heading: { marginVertical: spacing.xs },
}));

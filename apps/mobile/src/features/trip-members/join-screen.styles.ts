import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const POSTER_HEIGHT = 220;

export const useStyles = createStyles(() => ({
  poster: { height: POSTER_HEIGHT },
  body: { gap: spacing.xs, padding: spacing.lg },
  explanation: { marginTop: spacing.sm },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from './theme/create-styles';

export const useStyles = createStyles(() => ({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
}));

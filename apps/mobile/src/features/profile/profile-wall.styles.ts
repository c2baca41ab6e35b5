import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  tabs: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    marginBottom: spacing.wallGap / 2,
  },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xxs,
    marginHorizontal: -spacing.wallGap / 2,
  },
  cell: { padding: spacing.wallGap / 2 },
  poster: { aspectRatio: 3 / 2 },
  texts: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
}));

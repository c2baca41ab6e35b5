import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter - spacing.wallGap / 2 },
  inset: { paddingHorizontal: spacing.wallGap / 2 },
  emptyState: { flexGrow: 1 },
  cell: { padding: spacing.wallGap / 2 },
  skeleton: { flexDirection: 'row', gap: spacing.wallGap, padding: spacing.wallGap / 2 },
  skeletonColumn: { flex: 1, gap: spacing.wallGap },
}));

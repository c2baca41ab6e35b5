import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  section: { gap: spacing.sm },
  card: { width: sizes.railCard },
  rail: { marginHorizontal: -spacing.gutter },
  railContent: { gap: spacing.wallGap, paddingHorizontal: spacing.gutter },
}));

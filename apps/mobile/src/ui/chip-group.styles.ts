import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  rail: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  fullBleed: { marginHorizontal: -spacing.gutter },
}));

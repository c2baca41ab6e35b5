import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  tabs: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xxs },
  skeleton: { gap: spacing.md, padding: spacing.gutter },
  map: { height: '52%', flexGrow: 0, marginHorizontal: spacing.gutter, marginTop: spacing.md },
  mapNotice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  list: { flex: 1 },
}));

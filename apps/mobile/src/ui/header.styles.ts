import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
  rootHeader: { paddingLeft: spacing.gutter - spacing.xs },
  content: { flex: 1, paddingHorizontal: spacing.xs },
  button: { marginRight: spacing.sm + spacing.xxs },
}));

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
  content: { flex: 1, padding: spacing.xs },
  contentAtEdge: { paddingRight: spacing.sm + spacing.xxs },
  button: { marginRight: spacing.sm + spacing.xxs },
}));

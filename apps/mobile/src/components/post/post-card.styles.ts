import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  body: { outlineOffset: -spacing.xxs, borderRadius: radius.card },
  texts: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingTop: spacing.sm + spacing.xxs },
  place: { flexDirection: 'row', gap: spacing.xs },
  truncated: { flexShrink: 1 },
  mark: { marginTop: spacing.xs },
  syncMark: { alignItems: 'flex-start', paddingHorizontal: spacing.md },
  footer: { flexDirection: 'row' },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingLeft: spacing.md,
  },
}));

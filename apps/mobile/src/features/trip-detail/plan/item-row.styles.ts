import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

import { ROW_GAP } from './row-layout';

export const useStyles = createStyles(() => ({
  card: { flex: 1, flexDirection: 'row', marginVertical: ROW_GAP / 2, overflow: 'visible' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingLeft: spacing.md,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.avatar.sm,
    height: sizes.avatar.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  texts: { flex: 1 },
  summaryLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flexShrink: 1 },
  addButton: { marginRight: spacing.xs },
  iconBesideHandle: { alignItems: 'flex-end', paddingRight: spacing.xxs },
}));

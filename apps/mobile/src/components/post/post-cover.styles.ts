import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  askKind: {
    marginTop: spacing.sm + spacing.xxs,
    marginBottom: -spacing.xs,
    marginHorizontal: spacing.md,
  },
  note: { padding: spacing.sm, backgroundColor: colors.note },
  noteHeader: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  noteTag: { flexShrink: 1 },
  noteText: { margin: spacing.xs },
  picture: { padding: spacing.sm, backgroundColor: colors.sunken },
}));

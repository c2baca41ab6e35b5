import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const TICKET_HEIGHT = 88;

export const useStyles = createStyles(({ colors }) => ({
  ticket: { flexDirection: 'row', minHeight: TICKET_HEIGHT },
  cover: { width: TICKET_HEIGHT },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xxs, padding: spacing.md },
  perforation: { justifyContent: 'space-between', marginVertical: spacing.md },
  dash: { width: spacing.xxs, height: spacing.xs + spacing.xxs, backgroundColor: colors.border },
  stub: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 2 * spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
  guideButton: { borderRadius: 0, borderTopWidth: sizes.border, borderTopColor: colors.border },
}));

import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mention: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, justifyContent: 'center' },
  moreButton: {
    alignSelf: 'flex-start',
    marginLeft: sizes.avatar.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
}));

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: sizes.dialog,
    marginBottom: spacing.xxxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));

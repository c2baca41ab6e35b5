import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderWidth: sizes.border, borderRadius: radius.card },
  plain: { borderColor: colors.border, backgroundColor: colors.card },
  note: { borderColor: colors.note, backgroundColor: colors.note },
  padded: { padding: spacing.md + spacing.xxs },
}));

import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  picture: { width: '100%', aspectRatio: 2, borderRadius: radius.card },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  quote: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
  quoteTexts: { flex: 1, justifyContent: 'center' },
}));

import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  cover: { width: '100%', aspectRatio: 2.35 },
  countdown: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
}));

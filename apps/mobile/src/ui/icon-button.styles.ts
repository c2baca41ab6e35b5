import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xxs },
}));

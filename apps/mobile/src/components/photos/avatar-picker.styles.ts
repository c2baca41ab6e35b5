import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  picker: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  circle: { overflow: 'hidden', borderRadius: radius.pill },
}));

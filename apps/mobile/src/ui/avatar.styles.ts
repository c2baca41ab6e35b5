import { radius } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
}));

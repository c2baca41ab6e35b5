import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  container: { paddingTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));

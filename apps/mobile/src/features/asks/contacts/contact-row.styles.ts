import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  addresses: { paddingLeft: sizes.avatar.md + spacing.md },
}));

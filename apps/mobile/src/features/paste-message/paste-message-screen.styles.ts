import { sizes } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  messageInput: { minHeight: 5 * sizes.field },
}));

import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';
import { getTextStyle } from '@/ui/theme/text-style';

export const useStyles = createStyles(() => ({
  badge: { ...getTextStyle('tag'), lineHeight: sizes.badge, paddingHorizontal: spacing.xs },
}));

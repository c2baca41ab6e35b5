import { radius, sizes } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  cover: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.sm },
}));

import { opacity, sizes } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  browserTarget: { cursor: 'pointer', touchAction: 'manipulation' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled, cursor: 'auto' },
}));

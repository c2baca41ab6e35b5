import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: {
    flex: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    marginBottom: sizes.tabBar + spacing.lg,
    pointerEvents: 'box-none',
  },
  topArea: { justifyContent: 'flex-start' },
  wrapper: { position: 'relative' },
  toast: { marginHorizontal: spacing.gutter, borderRadius: radius.control },
  action: { minHeight: sizes.touchTarget },
}));

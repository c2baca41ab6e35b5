import { sizes } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, pointerEvents: 'box-none' },
  region: { position: 'absolute', inset: 0, overflow: 'hidden' },
  inactiveRegion: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  surface: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    pointerEvents: 'box-none',
  },
}));

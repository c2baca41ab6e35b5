import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: sizes.photoTile,
    minHeight: sizes.photoTile,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.actionTint,
  },
  number: { position: 'absolute', top: spacing.xs, left: spacing.xs },
}));

import { radius, sizes, spacing, typeScale } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

/** iOS sends no touches to a view whose opacity is 0.01 or lower. */
const MIN_TOUCHABLE_OPACITY = 0.02;

export const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.header,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalidCell: { borderColor: colors.danger },
  activeCell: { borderWidth: sizes.border * 2, borderColor: colors.action },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    fontSize: typeScale.input.fontSize,
    // Collapses the invisible text, so that a press anywhere puts the caret after the last digit.
    letterSpacing: -typeScale.input.fontSize / 2,
    color: 'transparent',
    opacity: MIN_TOUCHABLE_OPACITY,
  },
}));

import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

const THUMB_SIZE = 22;
export const THUMB_TRAVEL = 20;

export const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inactive,
  },
  checkedTrack: { backgroundColor: colors.action },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onAction,
  },
}));

import { radius, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.sunken },
  tab: { flex: 1, padding: spacing.xs, borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  selectedSegment: { backgroundColor: colors.card, boxShadow: `0 1px 2px ${colors.shadow}` },
}));

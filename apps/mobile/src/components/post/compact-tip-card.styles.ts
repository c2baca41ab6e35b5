import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  card: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    overflow: 'hidden',
    borderRadius: radius.sm,
  },
  texts: { flex: 1 },
}));

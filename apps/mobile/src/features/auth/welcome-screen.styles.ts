import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

const MIN_POSTER_HEIGHT = 180;
const MAX_SUMMARY_WIDTH = 310;

export const useStyles = createStyles(() => ({
  landscapePage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxxl,
    padding: spacing.xl,
  },
  landscapePicture: {
    flex: 1,
    height: sizes.column,
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
  landscapeContent: { maxWidth: sizes.dialog + spacing.xxl },
  picture: { flexGrow: 1 },
  poster: { flexGrow: 1, minHeight: MIN_POSTER_HEIGHT },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  introduction: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  summary: { maxWidth: MAX_SUMMARY_WIDTH },
}));

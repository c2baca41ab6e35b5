import { sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
  headings: { gap: spacing.xxs },
  note: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  postmark: { alignSelf: 'flex-end' },
  locationRow: { paddingHorizontal: spacing.md },
  map: { height: sizes.mapPreview, borderRadius: 0, borderWidth: 0 },
}));

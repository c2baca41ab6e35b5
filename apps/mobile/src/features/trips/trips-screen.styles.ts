import { spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.wallGap },
  skeleton: { gap: spacing.wallGap, paddingTop: spacing.xs },
  invitation: { marginTop: spacing.xs, marginBottom: spacing.wallGap },
  invitationBody: { padding: spacing.md, paddingTop: spacing.xs, gap: spacing.xs },
}));

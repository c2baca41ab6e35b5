import { radius, spacing, typeScale } from '@wayword/tokens';
import { Platform } from 'react-native';

import { createStyles } from '@/ui/theme/create-styles';
import { getTextStyle } from '@/ui/theme/text-style';

export const useStyles = createStyles(({ colors }) => ({
  multilineBox: { flexDirection: 'column', alignItems: 'stretch', overflow: 'hidden' },
  pill: { borderRadius: radius.pill },
  airmail: {
    borderColor: colors.border,
    boxShadow: `0 ${spacing.xs}px ${spacing.lg}px ${colors.shadow}`,
  },
  note: { borderColor: colors.border, backgroundColor: colors.note },
  multilineInput: {
    ...getTextStyle('input'),
    flex: undefined,
    minHeight: typeScale.input.lineHeight * 3 + spacing.xl,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
    // Grows with its text in a browser, as it does on a phone.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  paperInput: {
    ...getTextStyle('lead'),
    minHeight: typeScale.lead.lineHeight * 4 + spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  counter: { paddingRight: spacing.md + spacing.xxs, paddingVertical: spacing.sm },
}));

import { radius, sizes, spacing } from '@wayword/tokens';

import { createStyles } from '@/ui/theme/create-styles';
import { getTextStyle } from '@/ui/theme/text-style';

export const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs + spacing.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.action, boxShadow: `0 0 0 ${sizes.border}px ${colors.action}` },
  invalidBox: { borderColor: colors.danger },
  leadingIcon: { paddingLeft: spacing.md + spacing.xxs, marginRight: -spacing.xs },
  input: {
    ...getTextStyle('input'),
    // iOS misplaces the text of a single-line input that has a line height.
    lineHeight: undefined,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    color: colors.textStrong,
    // `focusedBox` replaces the browser's focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

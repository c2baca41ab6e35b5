import { sizes } from '@wayword/tokens';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import { useStyles } from './badge.styles';

const MAX_COUNT = 99;

type BadgeProps = { count: number; style?: StyleProp<TextStyle> };

export function Badge({ count, style }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <PaperBadge
      aria-hidden
      size={sizes.badge}
      allowFontScaling={false}
      style={[styles.badge, style]}
    >
      {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
    </PaperBadge>
  );
}

import type { ColorName, sizes } from '@wayword/tokens';
import type { ReactNode } from 'react';

import { Badge } from './badge';
import { Icon, type IconComponent } from './icon';
import { useStyles } from './icon-button.styles';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconComponent;
  /** The accessible name. It must include `badgeCount`, which screen readers skip. */
  label: string;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
  fill?: ColorName;
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  size,
  color,
  fill,
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon icon={icon} size={size} color={color} fill={fill} />
      {badgeCount > 0 && <Badge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

import type { ColorName } from '@wayword/tokens';
import type { ReactNode } from 'react';

import { useStyles } from './button.styles';
import { Icon, type IconComponent } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const contentColors = {
  primary: 'onAction',
  tonal: 'action',
  outline: 'textStrong',
  text: 'action',
  selected: 'onSelected',
  danger: 'onDanger',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof contentColors;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = contentColors[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      {...touchableProps}
      disabled={disabled || loading}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {loading && <Spinner color={color} />}
      {icon && !loading && <Icon icon={icon} size="sm" color={color} />}
      <Text
        variant={size === 'small' ? 'label' : 'subheading'}
        weight={700}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

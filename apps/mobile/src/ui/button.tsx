import type { ColorName } from '@wayword/tokens';
import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  /** Takes an equal share of a `ButtonRow`. */
  fill?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  fill = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = contentColors[variant];
  const isSmall = size === 'small';
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      {...touchableProps}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        isTextOnly && styles.textOnly,
        fill && styles.fill,
        style,
      ]}
    >
      {!isTextOnly && (
        <View style={[styles.background, isSmall && styles.smallBackground, styles[variant]]} />
      )}
      {loading && <Spinner color={color} />}
      {icon && !loading && <Icon icon={icon} size="sm" color={color} />}
      <Text
        variant={isSmall ? 'label' : 'subheading'}
        weight={700}
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={isSmall ? MAX_COMPACT_TEXT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

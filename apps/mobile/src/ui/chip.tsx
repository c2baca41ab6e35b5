import { sizes, type HueName } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './chip.styles';
import type { IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  accessibilityLabel?: string;
  hue?: HueName;
  icon?: IconComponent;
  /** Makes the chip a toggle, exposed as `role`. Without it the chip is a plain button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  /** Without it the chip is a static label. */
  onPress?: () => void;
};

export function Chip({
  label,
  accessibilityLabel,
  hue = 'neutral',
  icon: Glyph,
  selected,
  role = 'checkbox',
  onPress,
}: ChipProps): ReactNode {
  const { colors, hues } = useTheme();
  const styles = useStyles();
  const backgroundColor = selected ? colors.selected : hues[hue].background;
  const color = selected ? colors.onSelected : hues[hue].foreground;
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {Glyph && <Glyph aria-hidden size={sizes.icon.xs} color={color} />}
      <Text variant="label" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) return pill;
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

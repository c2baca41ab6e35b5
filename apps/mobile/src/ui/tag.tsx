import type { ColorName } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useStyles } from './tag.styles';
import { Text } from './text';
import { useTheme } from './theme/theme';

type TagProps = {
  label: string;
  icon?: IconComponent;
  color?: ColorName;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** A small static pill, such as the one on a picture's corner. */
export function Tag({
  label,
  icon,
  color = 'textStrong',
  background = 'card',
  style,
}: TagProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size="xs" color={color} />}
      <Text variant="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

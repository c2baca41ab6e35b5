import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { useStyles } from './list-row.styles';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ListRowProps = Pick<TouchableProps, 'role' | 'disabled' | 'accessibilityLabel'> & {
  title: string;
  subtitle?: string | null;
  /** Truncates `title` and `subtitle`, each to this many lines. */
  numberOfLines?: number;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Static content at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its touch target. */
  action?: ReactNode;
  chevron?: boolean;
  /** Shows a tick, and makes the row a checkbox unless `role` is given. */
  checked?: boolean;
  destructive?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  title,
  subtitle,
  numberOfLines,
  icon,
  leading,
  trailing,
  action,
  chevron,
  checked,
  destructive,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const color = destructive ? 'danger' : 'textStrong';
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="subheading" color={color} align="left" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" align="left" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {checked !== undefined && (
        <Icon
          icon={checked ? CircleCheck : Circle}
          color={checked ? 'action' : 'textMuted'}
          fill={checked ? 'actionTint' : undefined}
        />
      )}
      {chevron && <Icon icon={ChevronRight} size="sm" color="textMuted" />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          {...touchableProps}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

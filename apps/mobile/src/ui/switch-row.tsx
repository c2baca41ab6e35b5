import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { THUMB_TRAVEL, useStyles } from './switch-row.styles';
import { Text } from './text';
import { Touchable } from './touchable';
import { useTransitionProgress } from './use-transition-progress';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is one switch, so its label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const progress = useTransitionProgress(value);
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="subheading">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

import { formatCount } from '@wayword/contract/text';
import type { ColorName } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useStyles } from './profile-summary.styles';

type ProfileStatProps = { count: number; label: string; color?: ColorName; onPress?: () => void };

export function ProfileStat({ count, label, color, onPress }: ProfileStatProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="heading" color={color}>
        {formatCount(count)}
      </Text>
      <Text variant="caption">{label}</Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.stat}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.stat}>
      {content}
    </Touchable>
  );
}

import type { TripItem } from '@wayword/contract/trip-item';
import { categoryHueNames } from '@wayword/tokens';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme/theme';

import { useStyles } from './item-row.styles';

/** A move renumbers many rows. Through this context, only their digits render again. */
export const PlaceNumberContext = createContext<number | null>(null);

function Digits(): ReactNode {
  return useContext(PlaceNumberContext);
}

export function PlaceNumber({ category }: Pick<TripItem, 'category'>): ReactNode {
  const styles = useStyles();
  const hue = useTheme().hues[categoryHueNames[category ?? 'other']];
  return (
    <View style={[styles.number, { backgroundColor: hue.background }]}>
      <Text variant="label" weight={700} allowFontScaling={false} style={{ color: hue.foreground }}>
        <Digits />
      </Text>
    </View>
  );
}

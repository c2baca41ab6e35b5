import { categoryHueNames } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme/theme';

import type { MapPin } from './map-canvas-props';
import { useStyles } from './pin-marker.styles';

/** A disc in the pin's category hue, centred on its coordinates. */
export function PinMarker({ pin }: { pin: MapPin }): ReactNode {
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const color = pin.category ? hues[categoryHueNames[pin.category]].foreground : colors.airmail;
  return (
    <View style={styles.target}>
      <View style={[styles.disc, { backgroundColor: color }]}>
        {pin.number === undefined ? (
          <View style={styles.dot} />
        ) : (
          <Text variant="tag" color="card" allowFontScaling={false}>
            {pin.number}
          </Text>
        )}
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { ListRow } from '@/ui/list-row';

import { formatCoordinates } from './coordinate-text';
import { isMapAvailable } from './map-availability';
import { MapCanvas } from './map-canvas';
import type { MapPin } from './map-canvas-props';
import { fitRegion } from './map-region';
import { useStyles } from './pin-map.styles';
import { PinMarker } from './pin-marker';

type PinMapProps = {
  pins: MapPin[];
  interactive?: boolean;
  onPressPin?: (pinId: string) => void;
  /** Must give the map a height. */
  style?: StyleProp<ViewStyle>;
};

/** A map that fits `pins`, or a list of them on a build that has no map. */
export function PinMap({ pins, interactive = true, onPressPin, style }: PinMapProps): ReactNode {
  const styles = useStyles();

  if (!isMapAvailable()) {
    return (
      <ScrollView nestedScrollEnabled style={[style, styles.list]}>
        {pins.map((pin) => (
          <ListRow
            key={pin.id}
            leading={<PinMarker pin={pin} />}
            title={pin.label}
            subtitle={formatCoordinates(pin)}
            onPress={onPressPin && (() => onPressPin(pin.id))}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <View style={[styles.frame, !interactive && styles.still, style]}>
      <MapCanvas
        pins={pins}
        region={fitRegion(pins)}
        interactive={interactive}
        onPressPin={onPressPin}
      />
    </View>
  );
}

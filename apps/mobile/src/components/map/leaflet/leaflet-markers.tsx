import { sizes } from '@wayword/tokens';
import { divIcon, marker, type Map } from 'leaflet';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { MapCanvasProps, MapPin } from '../map-canvas-props';
import { PinMarker } from '../pin-marker';
import { useStyles } from './leaflet-map.styles';
import { useLabelledPinIds } from './use-labelled-pin-ids';

type LeafletMarkersProps = Pick<MapCanvasProps, 'pins' | 'onPressPin'> & { map: Map };

export function LeafletMarkers({ map, pins, onPressPin }: LeafletMarkersProps): ReactNode {
  const styles = useStyles();
  const labelledIds = useLabelledPinIds(map, pins);
  return pins.map((pin) => (
    <MarkerPortal key={pin.id} map={map} pin={pin} isRaised={labelledIds.has(pin.id)}>
      {onPressPin ? (
        <Touchable aria-label={pin.label} onPress={() => onPressPin(pin.id)}>
          <PinMarker pin={pin} />
        </Touchable>
      ) : (
        <PinMarker pin={pin} />
      )}
      {labelledIds.has(pin.id) && (
        <View style={styles.labelArea}>
          <Text variant="tag" numberOfLines={1} allowFontScaling={false} style={styles.label}>
            {pin.label}
          </Text>
        </View>
      )}
    </MarkerPortal>
  ));
}

type MarkerPortalProps = {
  map: Map;
  pin: MapPin;
  /** Draws it over pins at the same spot, so that a label names the disc above it. */
  isRaised: boolean;
  children: ReactNode;
};

/** Renders `children` inside a Leaflet marker, so that no user text passes through HTML. */
function MarkerPortal({
  map,
  pin: { lat, lng },
  isRaised,
  children,
}: MarkerPortalProps): ReactNode {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const iconSize: [number, number] = [sizes.touchTarget, sizes.touchTarget];
    const icon = divIcon({ html: element, className: '', iconSize });
    const zIndexOffset = isRaised ? sizes.touchTarget : 0;
    const layer = marker([lat, lng], { icon, zIndexOffset, keyboard: false }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lng, isRaised]);

  return createPortal(children, element);
}

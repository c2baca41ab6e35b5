import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import { useTheme } from '@/ui/theme/theme';

import type { MapCanvasProps } from './map-canvas-props';
import { PinMarker } from './pin-marker';

export function MapCanvas({
  pins,
  region: { lat, lng, latSpan, lngSpan },
  interactive,
  onPressPin,
  onPressMap,
}: MapCanvasProps): ReactNode {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const nativeRegion = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, lng, latSpan, lngSpan],
  );
  const shownRegionRef = useRef(nativeRegion);

  useEffect(() => {
    if (shownRegionRef.current === nativeRegion) return;
    shownRegionRef.current = nativeRegion;
    mapRef.current?.animateToRegion(nativeRegion);
  }, [nativeRegion]);

  function handleMapPress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPressMap?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={nativeRegion}
      userInterfaceStyle={scheme}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handleMapPress}
      // Google Maps reports a tap on a named place here instead of through `onPress`.
      onPoiClick={handleMapPress}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={pin.label}
          onPress={() => onPressPin?.(pin.id)}
        >
          <PinMarker pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}

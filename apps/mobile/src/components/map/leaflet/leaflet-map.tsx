import 'leaflet/dist/leaflet.css';
import './leaflet-scale.css';

import { control, map as createMap, type LeafletMouseEvent, type Map } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServerConfig } from '@/lib/config/use-server-config';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme/theme';

import type { MapCanvasProps } from '../map-canvas-props';
import { unwrapLongitude } from '../map-region';
import { LeafletBaseLayer } from './leaflet-base-layer';
import { getContainerStyle, useStyles } from './leaflet-map.styles';
import { LeafletMarkers } from './leaflet-markers';

const MAX_ZOOM = 18;
/** The outlines show nothing around a single pin any closer than this. */
const SINGLE_PIN_OUTLINE_ZOOM = 4;

function mountMap(container: HTMLElement, interactive: boolean): Map {
  const map = createMap(container, {
    center: [0, 0],
    zoom: MAX_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    // An animation that is still running when the map is removed throws.
    zoomAnimation: false,
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    dragging: interactive,
    touchZoom: interactive,
    scrollWheelZoom: interactive,
    doubleClickZoom: interactive,
    keyboard: interactive,
  });
  control.scale({ imperial: false }).addTo(map);
  return map;
}

export function LeafletMap({
  pins,
  region: { lat, lng, latSpan, lngSpan },
  interactive,
  onPressPin,
  onPressMap,
}: MapCanvasProps): ReactNode {
  const styles = useStyles();
  const containerStyle = getContainerStyle(useTheme());
  const config = useServerConfig().data;
  const tileUrl = (useIsOnline() && config?.mapTileUrl) || null;
  const [map, setMap] = useState<Map | null>(null);
  const maxInitialZoom =
    tileUrl || interactive || pins.length > 1 ? MAX_ZOOM : SINGLE_PIN_OUTLINE_ZOOM;
  const unwrappedPins = useMemo(
    () => pins.map((pin) => ({ ...pin, lng: unwrapLongitude(pin.lng, lng) })),
    [pins, lng],
  );

  const attachContainer = useCallback(
    (container: HTMLDivElement) => {
      const mountedMap = mountMap(container, interactive);
      const resizeObserver = new ResizeObserver(() => mountedMap.invalidateSize());
      resizeObserver.observe(container);
      setMap(mountedMap);
      return () => {
        resizeObserver.disconnect();
        mountedMap.remove();
        setMap(null);
      };
    },
    [interactive],
  );

  useEffect(() => {
    map?.fitBounds(
      [
        [lat - latSpan / 2, lng - lngSpan / 2],
        [lat + latSpan / 2, lng + lngSpan / 2],
      ],
      { animate: false, maxZoom: maxInitialZoom },
    );
  }, [map, lat, lng, latSpan, lngSpan, maxInitialZoom]);

  useEffect(() => {
    if (!map || !onPressMap) return;
    const handleClick = ({ latlng }: LeafletMouseEvent): void =>
      onPressMap({ lat: latlng.lat, lng: unwrapLongitude(latlng.lng, 0) });
    map.on('click', handleClick);
    return () => {
      map.off('click', handleClick);
    };
  }, [map, onPressMap]);

  return (
    <>
      <div ref={attachContainer} role="group" aria-label="Map" style={containerStyle} />
      {map && <LeafletBaseLayer map={map} tileUrl={tileUrl} />}
      {map && <LeafletMarkers map={map} pins={unwrappedPins} onPressPin={onPressPin} />}
      {interactive && (
        <View style={styles.zoomControls}>
          <IconButton icon={Plus} label="Zoom in" onPress={() => map?.zoomIn()} />
          <IconButton icon={Minus} label="Zoom out" onPress={() => map?.zoomOut()} />
        </View>
      )}
      {tileUrl && config?.mapAttribution ? (
        <Text variant="caption" style={styles.attribution}>
          {config.mapAttribution}
        </Text>
      ) : null}
    </>
  );
}

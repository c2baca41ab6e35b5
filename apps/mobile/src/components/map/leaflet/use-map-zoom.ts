import type { Map } from 'leaflet';
import { useCallback, useSyncExternalStore } from 'react';

export function useMapZoom(map: Map): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      map.on('zoomend', onChange);
      return () => map.off('zoomend', onChange);
    },
    [map],
  );
  return useSyncExternalStore(subscribe, () => map.getZoom());
}

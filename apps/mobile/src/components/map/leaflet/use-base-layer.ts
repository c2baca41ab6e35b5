import { polygon, tileLayer, type Map } from 'leaflet';
import { useEffect } from 'react';

import { useTheme } from '@/ui/theme/theme';

import { buildLandRings } from './land-outlines';

const landRings = buildLandRings();

/** Draws tiles from `tileUrl`, or the bundled land outlines when it is null. */
export function useBaseLayer(map: Map | null, tileUrl: string | null): void {
  const { colors } = useTheme();

  useEffect(() => {
    if (!map) return;
    const layer = tileUrl
      ? // Public tile servers refuse requests that name no origin.
        tileLayer(tileUrl, { referrerPolicy: 'strict-origin' })
      : polygon(landRings, {
          interactive: false,
          color: colors.borderStrong,
          weight: 1,
          fillColor: colors.sunken,
          fillOpacity: 1,
        });
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, tileUrl, colors]);
}

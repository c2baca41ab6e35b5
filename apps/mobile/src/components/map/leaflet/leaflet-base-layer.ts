import type { Colors } from '@wayword/tokens';
import { gridLayer, polygon, tileLayer, type Layer, type Map } from 'leaflet';
import { useEffect } from 'react';

import { useTheme } from '@/ui/theme/theme';

import { buildLandRings } from './land-outlines';
import { useMapZoom } from './use-map-zoom';

/** The outlines are off by a few kilometres, so any closer they would put pins in the sea. */
const MAX_OUTLINE_ZOOM = 8;
const GRID_CELL_SIZE = 64;

function createOutlineLayer(colors: Colors): Layer {
  return polygon(buildLandRings(), {
    interactive: false,
    color: colors.borderStrong,
    weight: 1,
    fillColor: colors.sunken,
    fillOpacity: 1,
  });
}

function createGridLayer(colors: Colors): Layer {
  return gridLayer({ tileSize: GRID_CELL_SIZE }).on('tileloadstart', ({ tile }) => {
    tile.style.backgroundColor = colors.sunken;
    tile.style.outline = `1px solid ${colors.border}`;
  });
}

/** Draws tiles from `tileUrl`. Without it, draws bundled land outlines, or a grid when close. */
export function LeafletBaseLayer({ map, tileUrl }: { map: Map; tileUrl: string | null }): null {
  const { colors } = useTheme();
  const createBundledLayer =
    useMapZoom(map) > MAX_OUTLINE_ZOOM ? createGridLayer : createOutlineLayer;

  useEffect(() => {
    const layer = tileUrl
      ? // Public tile servers refuse requests that name no origin.
        tileLayer(tileUrl, { referrerPolicy: 'strict-origin' })
      : createBundledLayer(colors);
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, tileUrl, createBundledLayer, colors]);

  return null;
}

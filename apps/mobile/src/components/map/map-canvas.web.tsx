import { lazy, Suspense, type ReactNode } from 'react';

import type { MapCanvasProps } from './map-canvas-props';

const LeafletMap = lazy(async () => ({
  default: (await import('./leaflet/leaflet-map')).LeafletMap,
}));

/** Loads Leaflet and the land outlines only when a map is first shown. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}

import { createLazyComponent } from '@/ui/lazy-component';

/** Loads Leaflet and the land outlines only when a map is first shown. */
export const MapCanvas = createLazyComponent(
  async () => (await import('./leaflet/leaflet-map')).LeafletMap,
  'The map didn’t load. Check your connection.',
);

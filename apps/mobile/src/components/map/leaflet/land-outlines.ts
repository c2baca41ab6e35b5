import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import landTopology from 'world-atlas/land-50m.json';

import { unwrapLongitude } from '../map-region';

type LandTopology = Topology<{ land: GeometryCollection }>;

/** Keeps a ring that crosses the antimeridian in one piece instead of a line around the world. */
function unwrapRing(ring: number[][], lngOffset: number): LatLngTuple[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return [lat, previousLng + lngOffset];
  });
}

/** Natural Earth's coastlines as rings, repeated on both sides of the antimeridian. */
export function buildLandRings(): LatLngTuple[][] {
  const topology = landTopology as unknown as LandTopology;
  const rings = feature(topology, topology.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  return [-360, 0, 360].flatMap((lngOffset) => rings.map((ring) => unwrapRing(ring, lngOffset)));
}

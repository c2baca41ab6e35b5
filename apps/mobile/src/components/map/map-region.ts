import type { Coordinates } from '@wayword/contract/coordinates';

/** A centre and the degrees that the map spans around it. */
export type MapRegion = Coordinates & { latSpan: number; lngSpan: number };

const WORLD_REGION: MapRegion = { lat: 25, lng: 10, latSpan: 100, lngSpan: 150 };
/** About a kilometre, so that a single pin shows its neighbourhood. */
const MINIMUM_SPAN = 0.01;
const PADDING_RATIO = 1.4;

/** Returns `lng` shifted by whole turns to lie within 180° of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** The shortest arc that holds every longitude lies opposite the widest gap between two. */
function findLongitudeArc(longitudes: number[]): { west: number; span: number } {
  const sortedLongitudes = [...longitudes].sort((first, second) => first - second);
  let previousLng = Math.max(...longitudes) - 360;
  let arc = { west: 0, span: Infinity };
  for (const lng of sortedLongitudes) {
    const span = 360 - (lng - previousLng);
    if (span < arc.span) arc = { west: lng, span };
    previousLng = lng;
  }
  return arc;
}

/** The smallest region that holds `points`, which may cross the antimeridian. */
export function findBoundingRegion(points: Coordinates[]): MapRegion {
  const south = Math.min(...points.map((point) => point.lat));
  const north = Math.max(...points.map((point) => point.lat));
  const { west, span } = findLongitudeArc(points.map((point) => point.lng));
  return {
    lat: (south + north) / 2,
    lng: unwrapLongitude(west + span / 2, 0),
    latSpan: north - south,
    lngSpan: span,
  };
}

/** The region a map opens on: `points` with a margin, or the world when there are none. */
export function fitRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) return WORLD_REGION;
  const region = findBoundingRegion(points);
  return {
    ...region,
    latSpan: Math.min(Math.max(region.latSpan * PADDING_RATIO, MINIMUM_SPAN), 160),
    lngSpan: Math.min(Math.max(region.lngSpan * PADDING_RATIO, MINIMUM_SPAN), 350),
  };
}

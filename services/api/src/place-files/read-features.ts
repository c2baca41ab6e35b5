import { parseCoordinates } from '@wayword/contract/coordinates';

import { skipReasons, type PlaceEntry, type SkipReason } from './place-entry';

// Paths into a feature's properties, in order of preference. `location` is Google Takeout's,
// `usercomment` is Mapstr's, and `desc`, `cmt` and `links` are a GPX waypoint's.
const TITLE_PATHS = ['name', 'title', 'location.name', 'location.business name', 'address', 'location.address'];
const NOTE_PATHS = ['usercomment', 'note', 'notes', 'description', 'desc', 'cmt'];
const LINK_PATHS = ['google_maps_url', 'google maps url', 'url', 'link', 'links.0.href', 'website'];

/** Reads the dotted, lower-case `path` from parsed JSON, whatever the case of its keys. */
export function readPath(json: unknown, path: string): unknown {
  return path.split('.').reduce((value: unknown, key) => {
    if (typeof value !== 'object' || value === null) return undefined;
    return Object.entries(value).find(([name]) => name.toLowerCase() === key)?.[1];
  }, json);
}

function readTexts(properties: unknown, paths: string[]): string[] {
  return paths
    .map((path) => readPath(properties, path))
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map(String)
    .filter((text) => text.trim() !== '');
}

/** A place that is drawn with its outline is a collection, in which the point is the pin. */
function findPoint(geometry: unknown): unknown {
  const parts = readPath(geometry, 'geometries');
  return (Array.isArray(parts) ? parts : [geometry]).find((part) => readPath(part, 'type') === 'Point');
}

/** Reads a GeoJSON feature, which is untrusted and may have any shape. */
export function readFeature(feature: unknown): PlaceEntry | SkipReason {
  const geometry = readPath(feature, 'geometry');
  const point = findPoint(geometry);
  if (geometry && !point) return skipReasons.shape;
  const pin = parseCoordinates(readPath(point, 'coordinates.1'), readPath(point, 'coordinates.0'));
  if (point && !pin) return skipReasons.badPin;

  const properties = readPath(feature, 'properties');
  return {
    title: readTexts(properties, TITLE_PATHS)[0],
    notes: readTexts(properties, NOTE_PATHS),
    link: readTexts(properties, LINK_PATHS)[0],
    pin,
  };
}

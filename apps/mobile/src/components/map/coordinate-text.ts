import { parseCoordinates, type Coordinates } from '@wayword/contract/coordinates';
import { normalizeLink } from '@wayword/contract/link';
import { parseMapLink } from '@wayword/contract/map-link';

/** "38.71, -9.13", "38.71 -9.13" and "(38.71; -9.13)". */
const DECIMAL_POINT_PAIR = /^\(?(-?\d+\.\d+|0)\s*[,;\s]\s*(-?\d+\.\d+|0)\)?$/;
/** "38,71, -9,13" and "38,71; -9,13". */
const DECIMAL_COMMA_PAIR = /^\(?(-?\d+,\d+)\s*[,;\s]\s*(-?\d+,\d+)\)?$/;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** Reads a typed latitude and longitude, or the pin of a pasted map link. */
export function parseCoordinateText(text: string): Coordinates | null {
  const trimmedText = text.trim();
  const pair = DECIMAL_POINT_PAIR.exec(trimmedText) ?? DECIMAL_COMMA_PAIR.exec(trimmedText);
  if (pair) return parseCoordinates(pair[1]?.replace(',', '.'), pair[2]?.replace(',', '.'));
  const link = normalizeLink(trimmedText);
  return link ? (parseMapLink(link)?.pin ?? null) : null;
}

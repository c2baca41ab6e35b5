import * as z from 'zod';

export type Coordinates = { lat: number; lng: number };
type OptionalCoordinates = { lat?: number | null; lng?: number | null };

const LATITUDE_MESSAGE = 'Latitude must be between -90 and 90.';
const LONGITUDE_MESSAGE = 'Longitude must be between -180 and 180.';

/** Spread into a request schema, which must also run `checkCoordinatePair`. */
export const coordinateFields = {
  lat: z.number(LATITUDE_MESSAGE).min(-90, LATITUDE_MESSAGE).max(90, LATITUDE_MESSAGE).nullish(),
  lng: z
    .number(LONGITUDE_MESSAGE)
    .min(-180, LONGITUDE_MESSAGE)
    .max(180, LONGITUDE_MESSAGE)
    .nullish(),
};

/** `lat` and `lng` are both numbers, both null or both absent. */
export function checkCoordinatePair(value: OptionalCoordinates, context: z.RefinementCtx): void {
  if (typeof value.lat === typeof value.lng) return;
  const path = [typeof value.lat === 'number' ? 'lng' : 'lat'];
  context.addIssue({ code: 'custom', path, message: 'Latitude and longitude come as a pair.' });
}

export function getCoordinates({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

function parseDegrees(value: unknown, limit: number): number | null {
  const degrees = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return typeof degrees === 'number' && Math.abs(degrees) <= limit ? degrees : null;
}

/** Reads decimal degrees from numbers or their text. Null unless both are in range. */
export function parseCoordinates(lat: unknown, lng: unknown): Coordinates | null {
  return getCoordinates({ lat: parseDegrees(lat, 90), lng: parseDegrees(lng, 180) });
}

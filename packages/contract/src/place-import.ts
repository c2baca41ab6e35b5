import * as z from 'zod';

import { getCoordinates } from './coordinates';
import { createNameKey } from './text-folding';
import type { TripItem } from './trip-item';

const importedPlaceSchema = z.object({
  title: z.string(),
  note: z.string().optional(),
  url: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
});
export type ImportedPlace = z.infer<typeof importedPlaceSchema>;

export const importResultSchema = z
  .object({
    items: z.array(importedPlaceSchema),
    skipped: z.int(),
    skippedReasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;

type ComparablePlace = Pick<TripItem, 'title'> & Partial<Pick<TripItem, 'url' | 'lat' | 'lng'>>;

/** About one metre. */
const PIN_DECIMALS = 5;

/** The title paired with the link, and with the pin. */
function listIdentityKeys(place: ComparablePlace): string[] {
  const pin = getCoordinates(place);
  const pinKey = pin && `${pin.lat.toFixed(PIN_DECIMALS)},${pin.lng.toFixed(PIN_DECIMALS)}`;
  const titleKey = createNameKey(place.title);
  return [place.url, pinKey].filter(Boolean).map((key) => `${titleKey} ${key}`);
}

/**
 * Drops the places that `items` already has: those with the same title and the same link or pin.
 * A place with neither a link nor a pin matches on its title alone.
 */
export function excludeSavedPlaces(
  places: readonly ImportedPlace[],
  items: readonly ComparablePlace[],
): ImportedPlace[] {
  const savedKeys = new Set(items.flatMap(listIdentityKeys));
  const savedTitleKeys = new Set(items.map((item) => createNameKey(item.title)));
  return places.filter((place) => {
    const keys = listIdentityKeys(place);
    if (keys.length === 0) return !savedTitleKeys.has(createNameKey(place.title));
    return !keys.some((key) => savedKeys.has(key));
  });
}

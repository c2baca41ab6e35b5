import { countLimits } from '@wayword/contract/limits';
import { formatCount } from '@wayword/contract/text';

export const MAX_ENTRIES = 5 * countLimits.tripItems;

/** A file cannot be imported. `message` is shown to the user, and says what to bring instead. */
export class PlaceFileError extends Error {
  override name = 'PlaceFileError';
}

export function createUnknownFormatError(): PlaceFileError {
  return new PlaceFileError(
    'We can’t find places in this file. Bring a KML, GPX or GeoJSON file, Saved Places.json from ' +
      'Google Takeout, or a CSV list with a Title or Name column.',
  );
}

export function createDamagedFileError(): PlaceFileError {
  return new PlaceFileError(
    'This file is damaged or cut short. Export it again and bring that copy.',
  );
}

export function createTooManyPlacesError(): PlaceFileError {
  return new PlaceFileError(
    `A file can have at most ${formatCount(countLimits.tripItems)} places. Split it into smaller lists.`,
  );
}

/** Stops the reading of a file whose entries, skipped ones included, are far past the limit. */
export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRIES) throw createTooManyPlacesError();
}

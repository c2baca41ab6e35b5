import type { PlaceEntry, SkipReason } from './place-entry';
import { createDamagedFileError, createUnknownFormatError } from './place-file-error';
import { readFeature, readPath } from './read-features';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamagedFileError();
  }
}

function listFeatures(json: unknown): unknown[] {
  const features = readPath(json, 'features');
  if (Array.isArray(features)) return features;
  const bareFeatures: unknown[] = Array.isArray(json) ? json : [json];
  if (readPath(bareFeatures[0], 'type') !== 'Feature') throw createUnknownFormatError();
  return bareFeatures;
}

/** Google Takeout writes [0, 0] for a place whose position it leaves out. */
function dropPlaceholderPin(entry: PlaceEntry | SkipReason): PlaceEntry | SkipReason {
  const hasPlaceholder = typeof entry !== 'string' && entry.pin?.lat === 0 && entry.pin.lng === 0;
  return hasPlaceholder ? { ...entry, pin: null } : entry;
}

export function readGeoJson(text: string): (PlaceEntry | SkipReason)[] {
  return listFeatures(parseJson(text)).map(readFeature).map(dropPlaceholderPin);
}

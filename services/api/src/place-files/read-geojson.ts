import { parseCoordinates } from '@wayword/contract/coordinates';

import { skipReasons, type PlaceEntry, type SkipReason } from './place-entry';
import {
  assertEntryCount,
  createDamagedFileError,
  createUnknownFormatError,
} from './place-file-error';

// In order of preference. `location` and the Google link are Takeout's; `usercomment` is Mapstr's.
const NAME_KEYS = ['name', 'title', 'business name'];
const NOTE_KEYS = ['usercomment', 'note', 'notes', 'description', 'desc'];
const LINK_KEYS = ['google_maps_url', 'google maps url', 'url', 'link', 'website'];

type JsonObject = Map<string, unknown>;

/** The members of `value` by their lower-case keys. Empty if it is not an object. */
function readObject(value: unknown): JsonObject {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  const entries = isObject ? Object.entries(value) : [];
  return new Map(entries.map(([key, member]) => [key.toLowerCase(), member]));
}

function readArray(value: unknown): unknown[] | undefined {
  return Array.isArray(value) ? value : undefined;
}

function readTexts(object: JsonObject, keys: string[]): string[] {
  return keys
    .map((key) => object.get(key))
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map(String)
    .filter((text) => text.trim() !== '');
}

/** A place that is drawn with its outline is a collection, in which the point is the pin. */
function findPoint(geometry: JsonObject): JsonObject | undefined {
  const isPoint = (part: JsonObject): boolean => part.get('type') === 'Point';
  const member = readArray(geometry.get('geometries'))?.find((part) => isPoint(readObject(part)));
  return [geometry, readObject(member)].find(isPoint);
}

function readFeature(feature: JsonObject): PlaceEntry | SkipReason {
  const point = findPoint(readObject(feature.get('geometry')));
  if (feature.get('geometry') && !point) return skipReasons.shape;
  const [lng, lat] = readArray(point?.get('coordinates')) ?? [];
  const pin = parseCoordinates(lat, lng);
  if (point && !pin) return skipReasons.badPin;

  const properties = readObject(feature.get('properties'));
  const location = readObject(properties.get('location'));
  const findText = (keys: string[]): string | undefined =>
    readTexts(properties, keys)[0] ?? readTexts(location, keys)[0];
  return {
    title: findText(NAME_KEYS) ?? findText(['address']),
    notes: readTexts(properties, NOTE_KEYS),
    link: findText(LINK_KEYS),
    // Google Takeout writes [0, 0] for a place whose position it leaves out.
    pin: pin?.lat === 0 && pin.lng === 0 ? null : pin,
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamagedFileError();
  }
}

/** Accepts a feature collection, a list of features or one feature. */
function listFeatures(json: unknown): unknown[] {
  const collectedFeatures = readArray(readObject(json).get('features'));
  if (collectedFeatures) return collectedFeatures;
  const features = readArray(json) ?? [json];
  if (readObject(features[0]).get('type') !== 'Feature') throw createUnknownFormatError();
  return features;
}

export function readGeoJson(text: string): (PlaceEntry | SkipReason)[] {
  const features = listFeatures(parseJson(text));
  assertEntryCount(features.length);
  return features.map((feature) => readFeature(readObject(feature)));
}

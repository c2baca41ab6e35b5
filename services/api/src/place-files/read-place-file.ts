import { countLimits } from '@wayword/contract/limits';
import type { ImportedPlace, ImportResult } from '@wayword/contract/place-import';

import { convertEntry, skipReasons, type PlaceEntry, type SkipReason } from './place-entry';
import { createTooManyPlacesError, PlaceFileError } from './place-file-error';
import { readCsv } from './read-csv';
import { readGeoJson } from './read-geojson';
import { readXml } from './read-xml';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** These surround a list that was copied from a chat. */
const CODE_FENCES = /^\s*```\w*|\n```\s*$/g;
const ZIP_MESSAGE =
  'This is a zip file. Unzip it and bring the CSV, JSON, KML or GPX file inside. For a KMZ or a ' +
  'spreadsheet, export it again as KML or CSV.';
const NOT_TEXT_MESSAGE =
  'This isn’t a UTF-8 text file. Bring a KML, GPX or GeoJSON file, or save your list as “CSV UTF-8”.';

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new PlaceFileError(NOT_TEXT_MESSAGE);
  }
}

/** The content decides the format, because phones often drop or change a file's extension. */
function readEntries(bytes: Buffer): (PlaceEntry | SkipReason)[] {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE)
    throw new PlaceFileError(ZIP_MESSAGE);
  const text = decodeText(bytes).replace(CODE_FENCES, '');
  if (/^\s*(\[\s*)?\{\s*"/.test(text)) return readGeoJson(text);
  if (/^\s*<(\?xml|!--|kml|gpx)/.test(text)) return readXml(text);
  return readCsv(text);
}

/** Every entry in the file becomes a valid place or is counted with a reason. */
export function readPlaceFile(bytes: Buffer): ImportResult {
  const placesByContent = new Map<string, ImportedPlace>();
  const skipCounts = new Map<SkipReason, number>();
  const countSkip = (reason: SkipReason): void => {
    skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
  };

  const entries = readEntries(bytes);
  for (const entry of entries) {
    const place = typeof entry === 'string' ? entry : convertEntry(entry);
    const content = JSON.stringify(place);
    if (typeof place === 'string') countSkip(place);
    else if (placesByContent.has(content)) countSkip(skipReasons.repeated);
    else placesByContent.set(content, place);
    if (placesByContent.size > countLimits.tripItems) throw createTooManyPlacesError();
  }
  return {
    items: [...placesByContent.values()],
    skipped: entries.length - placesByContent.size,
    skippedReasons: Array.from(skipCounts, ([reason, count]) => ({ reason, count })),
  };
}

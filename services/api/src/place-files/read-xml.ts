import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { convertHtmlToText } from './html-text';
import { skipReasons, type PlaceEntry, type SkipReason } from './place-entry';
import { createDamagedFileError, createUnknownFormatError, PlaceFileError } from './place-file-error';
import { readFeature } from './read-features';

function throwDamagedFileError(): never {
  throw createDamagedFileError();
}

function readKml(document: Document): (PlaceEntry | SkipReason)[] {
  const hasPlacemarks = document.getElementsByTagName('Placemark').length > 0;
  if (!hasPlacemarks && document.getElementsByTagName('NetworkLink').length > 0) {
    throw new PlaceFileError(
      'This file only links to an online map. Export the map again without “Keep data up to date”.',
    );
  }
  return kml(document).features.map(({ geometry, properties }) => {
    // A description in a CDATA section comes as `{ value }`, and any other as a string.
    const html = String(properties?.description?.value ?? properties?.description ?? '');
    const { text, link } = convertHtmlToText(html);
    return readFeature({ geometry, properties: { link, ...properties, description: text } });
  });
}

function readGpx(document: Document): (PlaceEntry | SkipReason)[] {
  const { features } = gpx(document);
  // The converter silently drops a waypoint whose coordinates are not numbers.
  const pointCount = features.filter(({ geometry }) => geometry.type === 'Point').length;
  const droppedCount = document.getElementsByTagName('wpt').length - pointCount;
  return [...features.map(readFeature), ...Array.from({ length: droppedCount }, () => skipReasons.badPin)];
}

export function readXml(text: string): (PlaceEntry | SkipReason)[] {
  const parser = new DOMParser({ errorHandler: throwDamagedFileError });
  const document = parser.parseFromString(text, 'text/xml');
  const rootName = document.documentElement?.localName;
  if (rootName === 'kml') return readKml(document);
  if (rootName === 'gpx') return readGpx(document);
  throw createUnknownFormatError();
}

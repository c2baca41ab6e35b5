import { parseCoordinates } from '@wayword/contract/coordinates';

import { convertHtmlToText } from './html-text';
import { skipReasons, type PlaceEntry, type SkipReason } from './place-entry';
import { createUnknownFormatError, PlaceFileError } from './place-file-error';
import { collectXmlRecords, type XmlRecord } from './xml-records';

const RECORD_NAMES = ['Placemark', 'GroundOverlay', 'wpt', 'rte', 'trk'];
const KML_SHAPE_KEYS = ['LineString/coordinates', 'LinearRing/coordinates', 'Track/coord'];

function readPlacemark({ descendants }: XmlRecord): PlaceEntry | SkipReason {
  const readText = (key: string): string | undefined => descendants.get(key)?.text;
  const readCustomField = (name: string): string | undefined =>
    readText(`Data:${name}/value`) ?? readText(`SchemaData/Data:${name}`);

  const coordinates = readText('Point/coordinates')?.trim();
  if (!coordinates && KML_SHAPE_KEYS.some((key) => descendants.has(key))) return skipReasons.shape;
  // A fourth value means decimal commas, with which the first two are not the pair.
  const [lng, lat, , extraValue] = coordinates?.split(',', 4) ?? [];
  const pin = parseCoordinates(lat, lng);
  if (coordinates && (!pin || extraValue)) return skipReasons.badPin;

  const description = convertHtmlToText(readText('Placemark/description') ?? '');
  return {
    title: readText('Placemark/name') || readText('Placemark/address'),
    // My Maps repeats every custom field in the description, so the field of that name is cleaner.
    notes: [readCustomField('description') ?? description.text],
    link: readCustomField('url') ?? description.link,
    pin,
  };
}

function readWaypoint({ attributes, descendants }: XmlRecord): PlaceEntry | SkipReason {
  const pin = parseCoordinates(attributes.lat, attributes.lon);
  if (!pin) return skipReasons.badPin;
  return {
    title: descendants.get('wpt/name')?.text,
    notes: [descendants.get('wpt/desc')?.text, descendants.get('wpt/cmt')?.text],
    link: descendants.get('wpt/link')?.attributes.href ?? descendants.get('wpt/url')?.text,
    pin,
  };
}

function readRecord(record: XmlRecord): PlaceEntry | SkipReason {
  if (record.name === 'Placemark') return readPlacemark(record);
  return record.name === 'wpt' ? readWaypoint(record) : skipReasons.shape;
}

/** Reads KML or GPX. */
export function readXml(text: string): (PlaceEntry | SkipReason)[] {
  const { rootName, records } = collectXmlRecords(text, RECORD_NAMES);
  if (rootName !== 'kml' && rootName !== 'gpx') throw createUnknownFormatError();
  if (records.length === 0 && text.includes('<NetworkLink')) {
    throw new PlaceFileError(
      'This file only links to an online map. Export the map again without “Keep data up to date”.',
    );
  }
  return records.map(readRecord);
}

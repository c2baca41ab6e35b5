import { getCoordinates } from '@wayword/contract/coordinates';
import { removeUnprintableCharacters } from '@wayword/contract/text';
import type { Trip } from '@wayword/contract/trip';
import { create } from 'xmlbuilder2';

import { describeItem } from './describe-item';
import { formatDegrees } from './format-degrees';
import { convertTextToHtml } from './html-text';

type XmlElement = ReturnType<typeof create>;

function createRoot(namespace: string, name: string): XmlElement {
  return create({ version: '1.0', encoding: 'UTF-8' }).ele(namespace, name);
}

/** The builder leaves anything that looks like an entity, such as "&nbsp;", unescaped. */
function escapeAmpersands(text: string): string {
  return text.replaceAll('&', '&amp;');
}

function addText(parent: XmlElement, name: string, text: string): void {
  if (text !== '') parent.ele(name).txt(escapeAmpersands(removeUnprintableCharacters(text)));
}

/** Holds only pinned items, because a GPX waypoint must have coordinates. */
export function writeGpx(trip: Trip): string {
  const root = createRoot('http://www.topografix.com/GPX/1/1', 'gpx');
  root.att({ version: '1.1', creator: 'Wayword' });
  addText(root.ele('metadata'), 'name', trip.title);
  for (const item of trip.items) {
    const pin = getCoordinates(item);
    if (!pin) continue;
    const waypoint = root.ele('wpt', {
      lat: formatDegrees(pin.lat),
      lon: formatDegrees(pin.lng),
    });
    addText(waypoint, 'name', item.title);
    addText(waypoint, 'desc', describeItem(item));
    if (item.url) waypoint.ele('link', { href: escapeAmpersands(item.url) });
  }
  return root.end({ prettyPrint: true });
}

export function writeKml(trip: Trip): string {
  const root = createRoot('http://www.opengis.net/kml/2.2', 'kml');
  const document = root.ele('Document');
  addText(document, 'name', trip.title);
  for (const item of trip.items) {
    const placemark = document.ele('Placemark');
    addText(placemark, 'name', item.title);
    addText(placemark, 'description', convertTextToHtml(describeItem(item)));
    if (item.url)
      addText(placemark.ele('ExtendedData').ele('Data', { name: 'url' }), 'value', item.url);
    const pin = getCoordinates(item);
    if (!pin) continue;
    addText(
      placemark.ele('Point'),
      'coordinates',
      `${formatDegrees(pin.lng)},${formatDegrees(pin.lat)}`,
    );
  }
  return root.end({ prettyPrint: true });
}

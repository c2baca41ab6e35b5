import { describe, expect, test } from 'vitest';

import { readPlaceFile } from '../../../services/api/src/place-files/read-place-file';

const PIN = { lat: 41.15, lng: -8.62 };
const ROUTE_REASON = { reason: 'A route or area, not a place', count: 1 };

function readText(text) {
  return readPlaceFile(Buffer.from(text));
}

function buildFeature(properties, coordinates = [PIN.lng, PIN.lat]) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

function readFeatures(...features) {
  return readText(JSON.stringify({ type: 'FeatureCollection', features }));
}

describe('Saved Places.json', () => {
  test('a place at [0, 0] is pinned from its link', () => {
    const url = 'http://maps.google.com/?q=41.15,-8.62';
    const feature = buildFeature({ location: { name: 'Casa' }, google_maps_url: url }, [0, 0]);
    expect(readFeatures(feature).items).toEqual([{ title: 'Casa', url, ...PIN }]);
  });

  test('a place at [0, 0] with no pair in its link is kept without a pin', () => {
    const url = 'http://maps.google.com/?cid=123';
    const feature = buildFeature({ location: { name: 'Casa' }, google_maps_url: url }, [0, 0]);
    expect(readFeatures(feature).items).toEqual([{ title: 'Casa', url }]);
  });

  test('a place without a name is named from its link', () => {
    const feature = buildFeature(
      { google_maps_url: 'http://maps.google.com/?q=Casa&ftid=0x1:0x2' },
      [0, 0],
    );
    expect(readFeatures(feature).items).toMatchObject([{ title: 'Casa' }]);
  });

  test('the older layout is read too', () => {
    const url = 'http://maps.google.com/?cid=123';
    const feature = buildFeature({ Title: 'Casa', 'Google Maps URL': url });
    expect(readFeatures(feature).items).toEqual([{ title: 'Casa', url, ...PIN }]);
  });
});

describe('GeoJSON', () => {
  test('Mapstr’s comment becomes the note', () => {
    const feature = buildFeature({
      name: 'Casa',
      address: 'Rua Verde 1',
      userComment: 'Go at six',
    });
    expect(readFeatures(feature).items).toEqual([{ title: 'Casa', note: 'Go at six', ...PIN }]);
  });

  test('two venues at one point are two places', () => {
    const { items } = readFeatures(buildFeature({ name: 'Hotel' }), buildFeature({ name: 'Roof' }));
    expect(items).toHaveLength(2);
  });

  test('entries of any other shape are skipped', () => {
    const features = [null, 7, [], { geometry: 'here' }, buildFeature({ name: 'Far' }, [500, 'x'])];
    expect(readFeatures(...features)).toMatchObject({ items: [], skipped: 5 });
  });
});

test('My Maps KML gives plain-text notes and counts the route as skipped', () => {
  const result = readText(`<?xml version="1.0" encoding="UTF-8"?>
    <kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Porto</name>
      <Folder><name>Food</name><Placemark>
        <name>Fish &amp; chips</name>
        <description><![CDATA[<img src="a.jpg"><b>Clams</b> &amp; cake<br><a href="https://fish.example/">Menu</a><script>x()</script>]]></description>
        <Point><coordinates> -8.62,41.15,0 </coordinates></Point>
      </Placemark></Folder>
      <Folder><Placemark>
        <name>Walk</name><LineString><coordinates>-8.62,41.15,0 -8.6,41.1,0</coordinates></LineString>
      </Placemark></Folder>
    </Document></kml>`);
  expect(result).toEqual({
    items: [
      { title: 'Fish & chips', note: 'Clams & cake\nMenu', url: 'https://fish.example/', ...PIN },
    ],
    skipped: 1,
    skippedReasons: [ROUTE_REASON],
  });
});

test('GPX gives its waypoints, and counts tracks and unreadable waypoints as skipped', () => {
  const result = readText(`<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
    <wpt lat="41.15" lon="-8.62"><name>Casa</name><cmt>Clams</cmt><desc>Clams</desc><link href="https://casa.example/"/></wpt>
    <wpt lat="" lon=""><name>Nowhere</name></wpt>
    <trk><trkseg><trkpt lat="41" lon="-8"/><trkpt lat="42" lon="-8"/></trkseg></trk>
  </gpx>`);
  expect(result.items).toEqual([
    { title: 'Casa', note: 'Clams', url: 'https://casa.example/', ...PIN },
  ]);
  expect(result.skippedReasons).toEqual([
    { reason: expect.stringContaining('coordinates'), count: 1 },
    ROUTE_REASON,
  ]);
});

test.each([
  ['a zip', 'PK\x03\x04', 'Unzip it'],
  ['a picture', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'Bring a KML, GPX or GeoJSON file'],
  ['a Latin-1 list', Buffer.from('Name\nCafé', 'latin1'), 'CSV UTF-8'],
  ['an empty file', '', 'Bring a KML, GPX or GeoJSON file'],
  ['a letter', 'Dear Mia,\nhave a good trip', 'Bring a KML, GPX or GeoJSON file'],
  ['other JSON', '{"name": "Casa"}', 'Bring a KML, GPX or GeoJSON file'],
  ['other XML', '<?xml version="1.0"?><svg><path/></svg>', 'Bring a KML, GPX or GeoJSON file'],
  ['JSON that is cut short', '{"features": [', 'damaged'],
  ['KML that is cut inside a tag', '<kml><Document><Placemark><na', 'damaged'],
  [
    'KML that is cut between places',
    '<kml><Document><Placemark><name>A</name></Placemark>',
    'damaged',
  ],
  ['KML that links to an online map', '<kml><NetworkLink/></kml>', 'only links to an online map'],
])('%s is refused with what to bring instead', (_kind, content, expectedMessage) => {
  expect(() => readText(content)).toThrow(expectedMessage);
});

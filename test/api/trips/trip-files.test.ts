import { byteLimits } from '@wayword/contract/limits';
import { excludeSavedPlaces } from '@wayword/contract/place-import';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTip } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';
import { addItem, buildItem, createSharedTrip, createTrip, listItems } from '../../support/trips';

const PINNED_PLACES = [
  {
    title: 'Fish & <chips> &amp; "more"',
    note: 'Ask for <b>Jo</b> &nbsp; ]]>\n\nラーメン 🙂',
    url: 'https://fish.example/?a=1&copy;=2',
    lat: 41.145612345678,
    lng: -8.6109,
  },
  { title: 'Greenwich', lat: 51.4779, lng: 1e-7 },
  { title: 'Null Island', lat: 0, lng: 0 },
];
const UNPINNED_PLACE = { title: 'Rooftop bars', url: 'https://bars.example/' };
const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

function requestImport(content) {
  const body = new FormData();
  body.set('file', new Blob([content]), 'places');
  return user.request('importPlaces', { body });
}

function requestExport(trip, format, member = user) {
  return member.request('exportTrip', { params: trip, query: { format } });
}

async function createTripWithPlaces(places, fields) {
  const trip = await createTrip(user, fields);
  const items = places.map((place) =>
    buildItem({ sourceType: place.url ? 'web' : 'note', ...place }),
  );
  await user.call('addItems', { params: trip, body: { items } });
  return trip;
}

function buildList(placeCount) {
  const rows = Array.from(
    { length: placeCount },
    (_value, index) => `Place ${index},,place.example/${index}`,
  );
  return ['Title,Note,URL', ...rows].join('\n');
}

describe('importing', () => {
  test('2,000 places go into a trip, and the same file then has nothing new', async () => {
    const { items: places } = (await requestImport(buildList(2000))).body;
    const items = await listItems(user, await createTripWithPlaces(places));
    expect(items).toHaveLength(2000);
    expect(excludeSavedPlaces(places, items)).toEqual([]);
  });

  test('2,001 places are refused with the limit', async () => {
    expect((await requestImport(buildList(2001))).body.fields.file).toContain('2,000 places');
  });

  test('a file over 5 MB is refused with the limit', async () => {
    const reply = await requestImport(buildList(1).padEnd(byteLimits.importFile + 1));
    expect(reply.body.fields.file).toContain('5 MB');
  });
});

describe('exporting for a map app', () => {
  test.each([
    ['gpx', PINNED_PLACES],
    ['kml', [...PINNED_PLACES, UNPINNED_PLACE]],
  ])('a trip exported as %s imports back with the same places', async (format, expected) => {
    const trip = await createTripWithPlaces([...PINNED_PLACES, UNPINNED_PLACE]);
    const reply = await requestImport((await requestExport(trip, format)).body);
    expect(reply.body).toEqual({ items: expected, skipped: 0, skippedReasons: [] });
  });

  test('characters that XML forbids are left out', async () => {
    const trip = await createTripWithPlaces([{ title: 'Be\u0007ll' }]);
    expect((await requestExport(trip, 'kml')).body).toContain('<name>Bell</name>');
  });

  test('the file is named after the trip, whatever its title holds', async () => {
    const { headers } = await requestExport(
      await createTrip(user, { title: '../Łódź"; x=1' }),
      'gpx',
    );
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="trip.gpx"; filename*=UTF-8''${encodeURIComponent('Łódź-x-1.gpx')}`,
    );
  });

  test('an export holds only the text that its viewer may read', async () => {
    const editor = await server.createUser();
    const trip = await createSharedTrip(user, editor);
    const tip = await createTip(user, { visibility: 'private' });
    await addItem(user, trip, { sourceType: 'post', sourceId: tip.id });
    expect((await requestExport(trip, 'kml')).body).toContain(tip.body);
    expect((await requestExport(trip, 'kml', editor)).body).not.toContain(tip.body);
  });
});

describe('exporting a calendar', () => {
  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'the trip and its items fall on their dates on a server in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(vi.unstubAllEnvs);
      const dates = { startDate: '2027-10-30', endDate: '2027-11-01' };
      const trip = await createTripWithPlaces([{ title: 'Zoo', day: 3 }], dates);
      expect((await requestExport(trip, 'ics')).body.match(/^(DTSTART|DTEND|SUMMARY).*/gm)).toEqual(
        [
          'DTSTART;VALUE=DATE:20271030',
          'DTEND;VALUE=DATE:20271102',
          'SUMMARY:Lisbon',
          'DTSTART;VALUE=DATE:20271101',
          'DTEND;VALUE=DATE:20271102',
          'SUMMARY:Zoo',
        ],
      );
    },
  );

  test('a note cannot add lines to the calendar', async () => {
    const trip = await createTripWithPlaces([{ title: 'Zoo', day: 1, note: 'Fun\nBEGIN:VEVENT' }]);
    expect((await requestExport(trip, 'ics')).body.match(/^BEGIN:VEVENT/gm)).toHaveLength(2);
  });

  test('a trip without dates is refused with what to do', async () => {
    const trip = await createTrip(user, { startDate: null, endDate: null });
    expect((await requestExport(trip, 'ics')).body.message).toContain('Give this trip dates');
  });
});

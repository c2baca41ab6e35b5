import { EventEmitter, once } from 'node:events';

import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createLoopbackFetcher } from '../../support/loopback-fetcher';
import { startPageServer } from '../../support/page-server';
import { createImage, uploadPhoto } from '../../support/photos';
import { buildAnswerTip, createAnswer, createAsk } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';
import { addItem, createTrip, editItem, listItems } from '../../support/trips';

const SHORT_LINK = 'https://maps.app.goo.gl/casa';
const PINNED_MAP_LINK = 'https://maps.apple.com/?ll=41.1,-8.6&q=Casa+Azul';
let user, site, trip;
/** The page of `site` that answers for SHORT_LINK. */
let shortLinkPageUrl;

const loopbackFetcher = createLoopbackFetcher(['127.0.0.1/32']);
const webFetcher = {
  fetchUrl: (url, options) =>
    loopbackFetcher.fetchUrl(url === SHORT_LINK ? shortLinkPageUrl : url, options),
};
const server = setUpTestServer({ adapters: { webFetcher } });

beforeAll(async () => {
  [user, site] = await Promise.all([server.createUser(), startPageServer()]);
});

beforeEach(async () => {
  trip = await createTrip(user);
});

afterAll(() => site.stop());

function saveLink(url, fields = {}) {
  return addItem(user, trip, { sourceType: 'web', url, ...fields });
}

async function readItemAfterJobs() {
  await server.runJobs();
  return (await listItems(user, trip))[0];
}

test('a plain link gets its page’s title and picture, with its timestamp unchanged', async () => {
  const imageUrl = site.addPage(await createImage().png().toBuffer(), 'image/png');
  const item = await saveLink(
    site.addPage(`<title>Menu</title><meta property="og:image" content="${imageUrl}">`),
  );
  expect(await readItemAfterJobs()).toEqual({
    ...item,
    title: 'Menu',
    imageUrl: expect.stringContaining(`${server.url}/media/`),
  });
});

test('the members are notified when a preview arrives', async () => {
  const socket = await server.openEvents(user);
  const item = await saveLink(site.addPage('<title>Menu</title>'));
  await socket.waitForEvent('trip.item.changed');
  expect(await socket.waitForEvent('trip.item.changed')).toMatchObject({
    itemId: item.id,
    actorId: null,
  });
});

test('a link to a page that answers 403 keeps the text it was shared with', async () => {
  await saveLink(site.addResponse(403, {}, '<title>Just a moment…</title>'), {
    fallbackTitle: 'Best tascas',
  });
  expect((await readItemAfterJobs()).title).toBe('Best tascas');
});

test('a page that was down is tried again later', async () => {
  const statuses = [503, 503, 200];
  await saveLink(
    site.addHandler((_request, response) =>
      response.writeHead(statuses.shift()).end('<title>Menu</title>'),
    ),
  );
  expect((await readItemAfterJobs()).title).toBe('Menu');
});

test('a page that stays down is tried five times', async () => {
  let requestCount = 0;
  await saveLink(
    site.addHandler((_request, response) => {
      requestCount++;
      response.writeHead(503).end();
    }),
  );
  await server.runJobs();
  expect(requestCount).toBe(5);
});

test.each([{ title: 'Friday dinner' }, { lat: 1, lng: 2 }, { lat: null, lng: null }])(
  'a preview does not overwrite the edit %j made while it was fetched',
  async (changes) => {
    const requests = new EventEmitter();
    const pendingRequest = once(requests, 'request');
    const item = await saveLink(
      site.addHandler((_request, response) => requests.emit('request', response)),
    );
    const [response] = await pendingRequest;
    await editItem(user, item, changes);
    response.writeHead(302, { location: PINNED_MAP_LINK }).end();
    expect(await readItemAfterJobs()).toMatchObject({
      title: 'Casa Azul',
      lat: 41.1,
      lng: -8.6,
      ...changes,
    });
  },
);

describe('a short map link', () => {
  test('is named from the query it redirects to, and stays the item’s link', async () => {
    shortLinkPageUrl = site.addRedirect('/maps?q=Casa+Azul,+Porto&ftid=0x1:0x2');
    await saveLink(SHORT_LINK);
    expect(await readItemAfterJobs()).toMatchObject({
      title: 'Casa Azul, Porto',
      lat: null,
      url: SHORT_LINK,
    });
  });

  test('in an answer pins the saved tip and leaves its name', async () => {
    shortLinkPageUrl = site.addRedirect(PINNED_MAP_LINK);
    const tip = buildAnswerTip({ url: SHORT_LINK });
    await createAnswer(user, await createAsk(user), { tips: [tip] });
    await addItem(user, trip, { sourceType: 'answerTip', sourceId: tip.id });
    expect(await readItemAfterJobs()).toMatchObject({ title: tip.placeName, lat: 41.1, lng: -8.6 });
  });
});

describe('a preview’s picture', () => {
  test('cannot be another user’s photo', async () => {
    const photo = await uploadPhoto(await server.createUser());
    expect((await saveLink(PINNED_MAP_LINK, { photoId: photo.id })).imageUrl).toBeNull();
  });

  test('is deleted with its trip', async () => {
    const { imageUrl } = await saveLink(PINNED_MAP_LINK, { photoId: (await uploadPhoto(user)).id });
    await user.call('deleteTrip', { params: trip });
    await server.runJobs();
    expect((await fetch(imageUrl)).status).toBe(404);
  });
});

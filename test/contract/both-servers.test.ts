import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import { createMemoryServer } from '../support/memory-server/memory-server';
import { buildPhotoForm, createImage } from '../support/photos';
import {
  buildAnswer,
  buildTip,
  createAsk,
  createGuide,
  createTip,
  updatePost,
} from '../support/posts';
import { setUpTestServer } from '../support/test-server';
import {
  addItem,
  buildItem,
  buildTrip,
  createSharedTrip,
  editItem,
  getItemParams,
  listItems,
  removeItem,
} from '../support/trips';
import type { TestUser } from '../support/users';

const servers = { real: setUpTestServer(), 'in-memory': createMemoryServer() };

function getInstantAtHour(hour: number) {
  return new Date(Date.UTC(2020, 0, 1, hour)).toISOString();
}

describe.each(Object.entries(servers))('the %s server', (_name, server) => {
  let mia: TestUser;
  let tom: TestUser;

  beforeAll(async () => {
    [mia, tom] = await Promise.all([server.createUser(), server.createUser()]);
  });

  async function createSharedItem() {
    return addItem(mia, await createSharedTrip(mia, tom), { updatedAt: getInstantAtHour(1) });
  }

  test('refuses a call without a token', async () => {
    expect((await server.anonymous.request('listTrips')).body.code).toBe('unauthenticated');
  });

  test('accepts a refresh token again only until its successor is used', async () => {
    const refresh = ({ refreshToken }) =>
      server.anonymous.request('refreshTokens', { body: { refreshToken } });
    const session = await server.signIn();
    await refresh(session);

    const repeatedRefresh = await refresh(session);
    expect(repeatedRefresh.status).toBe(200);
    await refresh(repeatedRefresh.body);

    expect((await refresh(session)).status).toBe(401);
  });

  test('names the field of an invalid request', async () => {
    const { body } = await mia.request('createTrip', { body: buildTrip({ title: ' ' }) });

    expect(body).toMatchObject({
      code: 'invalid_request',
      fields: { title: 'Title is required.' },
    });
  });

  test('returns the same trip for a repeated create', async () => {
    const body = buildTrip();

    expect(await mia.call('createTrip', { body })).toEqual(await mia.call('createTrip', { body }));
  });

  test.each([
    ['createTrip', 'deleteTrip', buildTrip],
    ['createPost', 'deletePost', buildTip],
  ] as const)('refuses a replayed %s after %s', async (creation, deletion, buildBody) => {
    const body = buildBody();
    await mia.call(creation, { body });
    await mia.call(deletion, { params: body });

    expect((await mia.request(creation, { body })).body.code).toBe('not_found');
  });

  test('lets only the owner delete a trip', async () => {
    const trip = await createSharedTrip(mia, tom);

    expect((await tom.request('deleteTrip', { params: trip })).body.code).toBe('forbidden');
  });

  test('hides a trip from a removed member', async () => {
    const trip = await createSharedTrip(mia, tom);

    await mia.call('removeMember', { params: { id: trip.id, userId: tom.id } });

    expect((await tom.request('getTrip', { params: trip })).body.code).toBe('not_found');
  });

  test('takes an item off a day that the trip no longer has', async () => {
    const trip = await createSharedTrip(mia);
    await addItem(mia, trip, { day: 5 });

    const { items } = await mia.call('updateTrip', {
      params: trip,
      body: { endDate: '2031-05-05' },
    });

    expect(items).toMatchObject([{ day: null }]);
  });

  test('refuses an older edit, and names the fields that a later one changed', async () => {
    const item = await createSharedItem();
    await editItem(tom, item, { title: 'Dinner', updatedAt: getInstantAtHour(3) });

    const result = await editItem(mia, item, {
      title: 'Brunch',
      visited: true,
      updatedAt: getInstantAtHour(2),
    });

    expect(result).toMatchObject({
      applied: false,
      conflictingFields: ['title'],
      item: { title: 'Dinner', visited: false },
    });
  });

  test('orders a restamped edit by when it was first made', async () => {
    const item = await createSharedItem();
    await editItem(mia, item, {
      title: 'Brunch',
      editedAt: getInstantAtHour(2),
      updatedAt: getInstantAtHour(5),
    });

    const result = await editItem(tom, item, { title: 'Dinner', updatedAt: getInstantAtHour(3) });

    expect(result).toMatchObject({ applied: false, conflictingFields: [] });
  });

  test('caps a timestamp from the future at its own time', async () => {
    const edit = { visited: true, updatedAt: '2999-01-01T00:00:00.000Z' };

    const { item } = await editItem(mia, await createSharedItem(), edit);

    expect(Date.parse(item.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test.each(['addItem', 'editItem'] as const)(
    'refuses %s of a removed item',
    async (operationId) => {
      const item = await createSharedItem();
      await removeItem(tom, item);

      const reply = await mia.request(operationId, {
        params: getItemParams(item),
        body: buildItem({ id: item.id }),
      });

      expect(reply.body.code).toBe('item_removed');
    },
  );

  test('leaves a removed item out of a replayed batch', async () => {
    const request = {
      params: await createSharedTrip(mia),
      body: { items: [buildItem(), buildItem()] },
    };
    const { items } = await mia.call('addItems', request);
    await removeItem(mia, items[0]);

    expect((await mia.call('addItems', request)).items).toEqual([items[1]]);
  });

  test('keeps a saved tip’s place, but not its text, once the tip is deleted', async () => {
    const [trip, tip] = await Promise.all([createSharedTrip(mia), createTip(tom)]);
    const item = await addItem(mia, trip, { sourceType: 'post', sourceId: tip.id });
    expect(item.source).toMatchObject({ postId: tip.id, recommendations: [{ text: tip.body }] });

    await tom.call('deletePost', { params: tip });

    expect(await listItems(mia, trip)).toMatchObject([{ title: tip.placeName, source: null }]);
  });

  test('awards points once for a tip that is sent twice', async () => {
    const [author, body] = [await server.createUser(), buildTip()];

    await author.call('createPost', { body });
    await author.call('createPost', { body });

    expect(await author.call('listPoints')).toMatchObject({ balance: 10, items: [{ amount: 10 }] });
  });

  test('accepts a photo in a post only once it is uploaded under the client’s id', async () => {
    const photoId = randomUUID();
    const body = buildTip({ photoIds: [photoId] });
    expect((await mia.request('createPost', { body })).body.fields).toHaveProperty('photoIds');

    await mia.call('uploadPhoto', {
      body: buildPhotoForm(await createImage().jpeg().toBuffer(), photoId),
    });

    expect((await mia.call('createPost', { body })).photos).toMatchObject([{ id: photoId }]);
  });

  test('refuses a guide edit that is based on an old revision', async () => {
    const guide = await createGuide(mia);
    await updatePost(mia, guide, { title: 'From the tablet' });

    const body = { title: 'From the phone', revisionId: randomUUID(), baseRevisionId: guide.id };

    expect((await mia.request('updatePost', { params: guide, body })).body.code).toBe(
      'guide_conflict',
    );
  });

  test.each([
    ['tip', createTip],
    ['guide', createGuide],
  ])('ignores a %s edit that is replayed after a later one', async (_type, createPost) => {
    const post = await createPost(mia);
    const edit = { body: 'First', revisionId: randomUUID(), baseRevisionId: post.id };
    await updatePost(mia, post, edit);
    await updatePost(mia, post, { body: 'Second' });

    expect((await updatePost(mia, post, edit)).body).toBe('Second');
  });

  test('notifies the asker once of an answer that is sent twice', async () => {
    const asker = await server.createUser();
    const request = { params: await createAsk(asker), body: buildAnswer() };

    await tom.call('createAnswer', request);
    await tom.call('createAnswer', request);

    expect((await asker.call('listNotifications')).items).toMatchObject([
      { type: 'answer.created' },
    ]);
  });

  test('shows a followed author’s public posts, and only those, in the Following feed', async () => {
    const [reader, author] = await Promise.all([server.createUser(), server.createUser()]);
    const tip = await createTip(author);
    await createTip(author, { visibility: 'private' });

    await reader.call('followUser', { params: { id: author.id } });

    const feed = await reader.call('getFeed', { query: { tab: 'following' } });
    expect(feed.items).toMatchObject([{ id: tip.id }]);
  });
});

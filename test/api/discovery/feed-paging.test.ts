import { beforeAll, describe, expect, test } from 'vitest';

import { backdatePosts } from '../../support/backdate-posts';
import { getIds, readAllPages } from '../../support/lists';
import { createUsers, followUser } from '../../support/people';
import { createTip, createTips, updatePost } from '../../support/posts';
import { savePosts } from '../../support/saves';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let mia, jo, tips;

beforeAll(async () => {
  [mia, jo] = await createUsers(server, 2);
  await followUser(mia, jo);
  tips = await createTips(jo, 45);
  await backdatePosts(server, jo, new Date('2024-05-03T10:00:00.123Z'));
});

describe.each([
  ['Following', 'getFeed', { tab: 'following' }],
  ['Discover', 'getFeed', { tab: 'discover' }],
  ['a text search', 'search', { q: 'sandwich' }],
  ['a corrected search', 'search', { q: 'sandwitch' }],
  ['a place page', 'search', { place: 'Lisbon' }],
  ['a filter alone', 'search', { type: 'tip' }],
])('%s over 45 posts with one timestamp', (_name, operationId, query) => {
  test('yields 20, 20 and 5, each once, when a post is published between pages', async () => {
    let newTip;
    const { ids, pageSizes } = await readAllPages(mia, operationId, { query }, async () => {
      newTip = await createTip(jo);
    });
    await jo.call('deletePost', { params: { id: newTip.id } });
    expect(pageSizes).toEqual([20, 20, 5]);
    expect(ids.sort()).toEqual(getIds(tips).sort());
  });

  test('yields each once when posts are saved and edited between pages', async () => {
    const { ids } = await readAllPages(mia, operationId, { query }, async () => {
      await savePosts(await server.createUser(), tips.slice(0, 10));
      for (const tip of tips.slice(10, 20)) await updatePost(jo, tip, { title: 'Edited' });
    });
    expect(ids.sort()).toEqual(getIds(tips).sort());
  });

  test('refuses a malformed cursor', async () => {
    const reply = await mia.request(operationId, { query: { ...query, cursor: 'e30' } });
    expect(reply).toMatchObject({ status: 400, body: { fields: { cursor: expect.any(String) } } });
  });
});

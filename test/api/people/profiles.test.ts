import { expect, test } from 'vitest';

import { backdatePosts } from '../../support/backdate-posts';
import { getIds, readAllPages } from '../../support/lists';
import { createUsers, setSuspended } from '../../support/people';
import { createAsk, createGuide, createTip, createTips } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function listPostIds(viewer, author, query = {}) {
  return getIds((await viewer.call('listUserPosts', { params: { id: author.id }, query })).items);
}

test('a profile holds the public fields and no e-mail address', async () => {
  const fields = {
    handle: 'ines',
    displayName: 'Inês',
    bio: 'Ask me about ferries.',
    homeCity: 'Lisbon',
  };
  const [mia, ines] = await Promise.all([server.createUser(), server.createUser(fields)]);
  const profile = await mia.call('getUser', { params: { id: ines.id } });
  expect(profile).toMatchObject(fields);
  expect(JSON.stringify(profile)).not.toContain(ines.email);
});

test('an unfinished or suspended profile answers 404', async () => {
  const [[mia, suspended], newcomer] = await Promise.all([createUsers(server, 2), server.signIn()]);
  await setSuspended(server, suspended, true);
  for (const { id } of [suspended, newcomer]) {
    expect((await mia.request('getUser', { params: { id } })).status).toBe(404);
  }
});

test('only the author’s own list has drafts and private posts, and none has deleted ones', async () => {
  const [mia, jo] = await createUsers(server, 2);
  const published = await createTip(mia);
  const hidden = await createTip(mia, { visibility: 'private' });
  const draft = await createGuide(mia, { status: 'draft' });
  await mia.call('deletePost', { params: { id: (await createTip(mia)).id } });
  expect(await listPostIds(mia, mia)).toEqual(getIds([draft, hidden, published]));
  expect(await listPostIds(jo, mia)).toEqual([published.id]);
});

test('a profile’s posts can be filtered by type', async () => {
  const mia = await server.createUser();
  const [ask] = await Promise.all([createAsk(mia), createTip(mia), createGuide(mia)]);
  expect(await listPostIds(mia, mia, { type: 'ask' })).toEqual([ask.id]);
});

test('a profile pages through posts with one timestamp', async () => {
  const mia = await server.createUser();
  const tips = await createTips(mia, 21);
  await backdatePosts(server, mia, new Date('2024-05-03'));
  const { ids } = await readAllPages(mia, 'listUserPosts', { params: { id: mia.id } });
  expect(ids.sort()).toEqual(getIds(tips).sort());
});

import { expect, test } from 'vitest';

import { getIds } from '../../support/lists';
import { blockUser, createUsers, followUser } from '../../support/people';
import { createTip } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function getStatus(viewer, operationId, { id }) {
  return (await viewer.request(operationId, { params: { id } })).status;
}

function unblockUser(blocker, { id }) {
  return blocker.call('unblockUser', { params: { id } });
}

test('a block removes both follows', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await Promise.all([followUser(mia, jo), followUser(jo, mia)]);
  await blockUser(mia, jo);
  for (const user of [mia, jo]) {
    expect(await user.call('getAccount')).toMatchObject({ followerCount: 0, followingCount: 0 });
  }
});

test.each(['getUser', 'listUserPosts', 'listFollowers', 'listFollowing', 'followUser'])(
  '%s answers 404 on both sides of a block',
  async (operationId) => {
    const [mia, jo] = await createUsers(server, 2);
    await Promise.all([createTip(mia), createTip(jo)]);
    await blockUser(mia, jo);
    expect(await getStatus(mia, operationId, jo)).toBe(404);
    expect(await getStatus(jo, operationId, mia)).toBe(404);
  },
);

test('no follow survives a concurrent block', async () => {
  const [mia, ...others] = await createUsers(server, 9);
  await Promise.all(
    others.flatMap((other) => [blockUser(mia, other), getStatus(other, 'followUser', mia)]),
  );
  expect(await mia.call('getAccount')).toMatchObject({ followerCount: 0 });
});

test('a blocked person is in no list or count of a third profile', async () => {
  const [mia, jo, sam] = await createUsers(server, 3);
  await Promise.all([
    followUser(jo, sam),
    followUser(sam, jo),
    blockUser(jo, mia),
    blockUser(mia, jo),
  ]);
  const params = { id: sam.id };
  expect(await mia.call('getUser', { params })).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
  expect((await mia.call('listFollowers', { params })).items).toEqual([]);
  expect((await mia.call('listFollowing', { params })).items).toEqual([]);
});

test('only the blocker sees the block in their list', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await Promise.all([blockUser(mia, jo), blockUser(mia, jo)]);
  expect(getIds((await mia.call('listBlockedUsers')).items)).toEqual([jo.id]);
  expect((await jo.call('listBlockedUsers')).items).toEqual([]);
});

test('unblocking shows the profile again and restores no follow', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await followUser(mia, jo);
  await blockUser(mia, jo);
  await unblockUser(mia, jo);
  expect(await mia.call('getUser', { params: { id: jo.id } })).toMatchObject({
    isFollowing: false,
  });
});

test('a mutual block lasts until both have unblocked', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await blockUser(mia, jo);
  await blockUser(jo, mia);
  await unblockUser(mia, jo);
  expect(await getStatus(mia, 'getUser', jo)).toBe(404);
});

test('nobody can block themselves', async () => {
  const mia = await server.createUser();
  expect(await getStatus(mia, 'blockUser', mia)).toBe(400);
});

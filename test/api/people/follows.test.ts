import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { getIds, readAllPages } from '../../support/lists';
import { createUsers, followUser } from '../../support/people';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function getProfile(viewer, { id }) {
  return viewer.call('getUser', { params: { id } });
}

function unfollowUser(follower, { id }) {
  return follower.call('unfollowUser', { params: { id } });
}

test('a follow raises both counts and awards the followee one point', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await followUser(mia, jo);
  expect(await getProfile(mia, jo)).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    points: 1,
    isFollowing: true,
  });
  expect(await getProfile(jo, mia)).toMatchObject({
    followerCount: 0,
    followingCount: 1,
    points: 0,
    isFollowing: false,
  });
});

test('a follow sends follower.added and stores a notification', async () => {
  const [mia, jo] = await createUsers(server, 2);
  const socket = await server.openEvents(jo);
  await followUser(mia, jo);
  expect(await socket.waitForEvent('follower.added')).toEqual({
    type: 'follower.added',
    userId: mia.id,
  });
  const { items } = await jo.call('listNotifications');
  expect(items).toMatchObject([{ type: 'follower.added', actor: { id: mia.id } }]);
});

test('concurrent repeats of a follow count once', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await Promise.all([followUser(mia, jo), followUser(mia, jo), followUser(mia, jo)]);
  expect(await getProfile(mia, jo)).toMatchObject({ followerCount: 1, points: 1 });
});

test('a repeated unfollow lowers the count once', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await followUser(mia, jo);
  await Promise.all([unfollowUser(mia, jo), unfollowUser(mia, jo)]);
  expect(await getProfile(mia, jo)).toMatchObject({ followerCount: 0, isFollowing: false });
});

test('following again brings no second point or notification', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await followUser(mia, jo);
  await unfollowUser(mia, jo);
  await followUser(mia, jo);
  expect(await getProfile(mia, jo)).toMatchObject({ followerCount: 1, points: 1 });
  expect((await jo.call('listNotifications')).items).toHaveLength(1);
});

test('people who all follow each other at once get exact counts', async () => {
  const users = await createUsers(server, 4);
  await Promise.all(
    users.flatMap((follower) =>
      users.filter((user) => user !== follower).map((user) => followUser(follower, user)),
    ),
  );
  for (const user of users) {
    expect(await getProfile(user, user)).toMatchObject({ followerCount: 3, followingCount: 3 });
  }
});

test('nobody can follow themselves', async () => {
  const mia = await server.createUser();
  const reply = await mia.request('followUser', { params: { id: mia.id } });
  expect(reply).toMatchObject({ status: 400, body: { message: 'You can’t follow yourself.' } });
});

test('an unknown user or one without a profile cannot be followed', async () => {
  const [mia, newcomer] = await Promise.all([server.createUser(), server.signIn()]);
  for (const id of [randomUUID(), newcomer.id]) {
    expect((await mia.request('followUser', { params: { id } })).status).toBe(404);
  }
});

test('deleting an account lowers the counts of the people it was linked to', async () => {
  const [mia, jo] = await createUsers(server, 2);
  await Promise.all([followUser(mia, jo), followUser(jo, mia)]);
  await mia.call('deleteAccount');
  expect(await getProfile(jo, jo)).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test('a follower list pages through follows with one timestamp', async () => {
  const [mia, ...followers] = await createUsers(server, 23);
  await Promise.all(followers.map((follower) => followUser(follower, mia)));
  await server.database.execute('UPDATE follows SET created_at = now() WHERE followee_id = $1', [
    mia.id,
  ]);
  const { pageSizes, ids } = await readAllPages(mia, 'listFollowers', { params: { id: mia.id } });
  expect(pageSizes).toEqual([20, 2]);
  expect(ids.sort()).toEqual(getIds(followers).sort());
});

test('a following list is latest first and says whom the viewer follows', async () => {
  const [mia, jo, sam, tom] = await createUsers(server, 4);
  await followUser(jo, sam);
  await followUser(mia, sam);
  await followUser(jo, tom);
  const { items } = await mia.call('listFollowing', { params: { id: jo.id } });
  expect(items).toMatchObject([
    { id: tom.id, isFollowing: false },
    { id: sam.id, isFollowing: true },
  ]);
});

import { readdir } from 'node:fs/promises';

import { socketCloseCodes } from '@wayword/contract/event';
import { beforeAll, expect, test } from 'vitest';

import { createPopulatedAccount, PERSONAL_MARKER } from '../../support/populated-account';
import { buildTip } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let account;
let rowsBefore;
let ownSocket;
let friendSocket;

/** Returns the text of all rows by table name. An empty table has null. */
async function dumpTables() {
  const tables = await server.database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const dump = {};
  for (const { tablename } of tables) {
    const statement = `SELECT string_agg(stored::text, ' ') AS text FROM ${tablename} stored`;
    dump[tablename] = (await server.database.queryRequired(statement)).text;
  }
  return dump;
}

beforeAll(async () => {
  account = await createPopulatedAccount(server);
  ownSocket = await server.openEvents(account.user);
  friendSocket = await server.openEvents(account.friend);
  rowsBefore = await dumpTables();
  await account.user.call('deleteAccount');
  await server.runJobs();
});

test('the fixture fills every table except those that record deletions', () => {
  const emptyTables = Object.keys(rowsBefore).filter((table) => rowsBefore[table] === null);
  expect(emptyTables).toEqual(['deleted_ids', 'media_deletions']);
});

test('no table keeps the user’s id, address, name or text', async () => {
  const personalData = new RegExp(`${account.user.id}|${PERSONAL_MARKER}`, 'i');
  const rows = await dumpTables();
  expect(Object.keys(rows).filter((table) => personalData.test(rows[table]))).toEqual([]);
});

test('no photo bytes remain', async () => {
  const paths = await readdir(server.services.mediaDirectory, { recursive: true });
  expect(paths.filter((path) => path.endsWith('.jpg'))).toEqual([]);
});

test('the user’s tokens and sockets end', async () => {
  expect((await account.user.request('getAccount')).status).toBe(401);
  expect(await ownSocket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('members of the user’s own trip are notified of its deletion', async () => {
  const { id } = account.ownTrip;
  expect(await friendSocket.waitForEvent('trip.removed')).toMatchObject({ tripId: id });
  expect((await account.friend.request('getTrip', { params: { id } })).status).toBe(404);
});

test('another user’s trip keeps its items, without the user’s name or text', async () => {
  const trip = await account.friend.call('getTrip', { params: account.friendTrip });
  expect(trip.members.map(({ userId }) => userId)).toEqual([account.friend.id]);
  expect(trip.items).toMatchObject([
    { sourceId: account.friendTip.id, addedBy: null },
    { title: account.tip.placeName, source: null, imageUrl: null },
  ]);
});

test('the user’s answers stay without an author', async () => {
  const { items } = await account.friend.call('listAnswers', { params: account.friendAsk });
  expect(items).toMatchObject([{ body: account.givenAnswer.body, author: null, guestName: null }]);
});

test('follow counts no longer include the user', async () => {
  const friend = await account.friend.call('getAccount');
  expect(friend).toMatchObject({ followerCount: 0, followingCount: 0 });
});

test('nobody can publish under the id of a deleted post', async () => {
  const body = buildTip({ id: account.tip.id });
  expect((await account.friend.request('createPost', { body })).body.code).toBe('id_conflict');
});

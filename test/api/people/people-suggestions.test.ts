import { beforeEach, expect, test } from 'vitest';

import { blockUser, createUsers, deleteAllUsers, followUser } from '../../support/people';
import { createAsk, createTip, createTips } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';
import { createTrip } from '../../support/trips';

const server = setUpTestServer();
let mia, jo, sam;

beforeEach(async () => {
  await deleteAllUsers(server);
  [mia, jo, sam] = await createUsers(server, 3);
});

async function listSuggestions() {
  return (await mia.call('listSuggestedPeople')).items.map(({ id, reason }) => ({ id, reason }));
}

test('a brand-new account is offered people who post, with their public tips counted', async () => {
  await createTips(jo, 2);
  await createTip(jo, { visibility: 'private' });
  expect(await listSuggestions()).toEqual([{ id: jo.id, reason: '2 tips in Lisbon' }]);
});

test('someone without tips still has a reason', async () => {
  await createAsk(jo);
  expect(await listSuggestions()).toEqual([{ id: jo.id, reason: 'Active on Wayword' }]);
});

test.each(['Kyoto', 'Japan'])(
  'people with tips for my trip to %s come first',
  async (destination) => {
    await Promise.all([createTips(sam, 3), createTips(jo, 2), followUser(jo, sam)]);
    await createTip(jo, { city: 'Kyoto', country: 'JP' });
    await createTrip(mia, { destination });
    expect((await listSuggestions())[0]).toEqual({ id: jo.id, reason: '1 tip in Kyoto' });
  },
);

test('a friend’s followee is suggested with the friend’s name', async () => {
  await Promise.all([followUser(mia, jo), followUser(jo, sam)]);
  expect(await listSuggestions()).toEqual([
    { id: sam.id, reason: `Followed by ${jo.displayName}` },
  ]);
});

test('a follower is suggested', async () => {
  await followUser(jo, mia);
  expect(await listSuggestions()).toEqual([{ id: jo.id, reason: 'Follows you' }]);
});

test('I, my followees and blocked people are never suggested', async () => {
  await Promise.all([mia, jo, sam].map((author) => createTip(author)));
  await Promise.all([
    followUser(mia, jo),
    followUser(jo, mia),
    followUser(jo, sam),
    blockUser(sam, mia),
  ]);
  expect(await listSuggestions()).toEqual([]);
});

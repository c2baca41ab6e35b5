import { createNameKey } from '@wayword/contract/text-folding';
import { beforeAll, expect, test } from 'vitest';

import { seedSampleData } from '../../../dev/sample-data/seed-sample-data';
import { sampleTravellers } from '../../../dev/sample-data/travellers';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let traveller;

beforeAll(async () => {
  await seedSampleData(server.context);
  traveller = await server.signIn(sampleTravellers[0].email);
});

function countRows() {
  const tables = ['users', 'posts', 'photos', 'answers', 'trips', 'trip_items', 'point_entries'];
  return Promise.all(tables.map((table) => server.database.execute(`SELECT FROM ${table}`)));
}

test.each(['following', 'discover'])('the %s feed opens on tips, asks and guides', async (tab) => {
  const { items } = await traveller.call('getFeed', { query: { tab } });
  expect(new Set(items.map((post) => post.type))).toEqual(new Set(['tip', 'ask', 'guide']));
});

test('the main account has an upcoming, a bucket-list and a past trip', async () => {
  const today = new Date().toISOString().slice(0, 10);
  const { items } = await traveller.call('listTrips');
  expect(items.some((trip) => trip.startDate > today)).toBe(true);
  expect(items.some((trip) => trip.bucketList)).toBe(true);
  expect(items.some((trip) => trip.endDate < today)).toBe(true);
});

test('three friends name the same place in answer to the main account’s ask', async () => {
  const asks = await traveller.call('listUserPosts', { params: traveller, query: { type: 'ask' } });
  const answers = await traveller.call('listAnswers', { params: asks.items[0] });
  const tips = answers.items.flatMap((answer) => answer.tips);
  expect(tips.filter((tip) => createNameKey(tip.placeName) === 'caisdasostras')).toHaveLength(3);
});

test('resuming an interrupted run creates nothing twice', async () => {
  const rowCounts = await countRows();
  await server.database.execute('DROP TABLE sample_data_marker');
  await seedSampleData(server.context);
  expect(await countRows()).toEqual(rowCounts);
});

test('a later run keeps changes to the sample data', async () => {
  await traveller.call('updateAccount', { body: { bio: 'Edited' } });
  await seedSampleData(server.context);
  expect((await traveller.call('getAccount')).bio).toBe('Edited');
});

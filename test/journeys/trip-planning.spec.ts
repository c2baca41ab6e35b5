import { createTip } from '../support/posts';
import { addItem, buildItem, createTrip, listItems, removeItem } from '../support/trips';
import { expect, test } from './support/fixtures';
import { addNote, dragItem, getItemRow, getPlanRows } from './support/trip-plan';

const twoDays = { startDate: '2031-05-03', endDate: '2031-05-04' };

test('dragging reorders within a day and moves between days', async ({ server, openApp }) => {
  const sam = await server.createUser();
  const trip = await createTrip(sam, twoDays);
  const removedItem = await addItem(sam, trip, { title: 'Castle', day: 1 });
  for (const title of ['Ferry', 'Market']) await addItem(sam, trip, { title, day: 1 });
  for (const title of ['Museum', 'Sunset']) await addItem(sam, trip, { title, day: 2 });
  const page = await openApp(sam, `/trips/${trip.id}`);
  // A removal shifts every row, which must not leave the list with their old offsets.
  await expect(getItemRow(page, 'Castle')).toBeVisible();
  await removeItem(sam, removedItem);
  await expect(getItemRow(page, 'Castle')).toBeHidden();

  const firstSlotBox = await getItemRow(page, 'Ferry').boundingBox();
  await dragItem(page, 'Ferry', getItemRow(page, 'Market'));
  await expect(getPlanRows(page)).toContainText(['Day 1', 'Market', 'Ferry', 'Day 2']);
  await expect.poll(() => getItemRow(page, 'Market').boundingBox()).toEqual(firstSlotBox);
  await dragItem(page, 'Sunset', getItemRow(page, 'Ferry'));
  await expect(getPlanRows(page)).toContainText(['Market', 'Sunset', 'Ferry', 'Day 2', 'Museum']);

  await expect
    .poll(async () => (await listItems(sam, trip)).filter(({ day }) => day === 1))
    .toMatchObject([{ title: 'Market' }, { title: 'Sunset' }, { title: 'Ferry' }]);
});

test('a trip of 730 days and 2,000 items opens on today with few rows mounted', async ({
  server,
  openApp,
  page,
}) => {
  const sam = await server.createUser();
  const trip = await createTrip(sam, { startDate: '2031-01-01', endDate: '2032-12-30' });
  const items = Array.from({ length: 2000 }, (_, index) => buildItem({ day: 1 + (index % 730) }));
  await sam.call('addItems', { params: { id: trip.id }, body: { items } });
  await page.clock.setSystemTime('2032-01-01T12:00:00Z');

  await openApp(sam, `/trips/${trip.id}`);

  await expect(
    page.getByRole('heading', { name: 'Day 366 · Thu 1 Jan 2032 · Today' }),
  ).toBeInViewport();
  expect(await page.getByRole('article').count()).toBeLessThan(50);
});

test('a plan that is too short to scroll shows every day and every new note', async ({
  server,
  openApp,
  page,
}) => {
  const sam = await server.createUser();
  const trip = await createTrip(sam, twoDays);
  await page.clock.setSystemTime('2031-05-04T12:00:00Z');
  await openApp(sam, `/trips/${trip.id}`);

  await addNote(page, 'Flat keys');
  await addNote(page, 'Tram pass');

  await expect(getPlanRows(page)).toContainText(['Day 1', 'Today', 'Flat keys', 'Tram pass']);
});

test('a new trip offers the tips of followed people and starts with the chosen ones', async ({
  server,
  openApp,
}) => {
  const [sam, ines, stranger] = await Promise.all([
    server.createUser(),
    server.createUser({ displayName: 'Inês Rocha' }),
    server.createUser(),
  ]);
  await sam.call('followUser', { params: { id: ines.id } });
  await createTip(ines, { city: 'Évora', placeName: 'Bone chapel', body: 'Go before ten.' });
  await createTip(stranger, { city: 'Évora', placeName: 'Roman temple' });
  const page = await openApp(sam, '/trips/new');

  await page.getByRole('textbox', { name: 'Destination' }).fill('evora');
  await expect(page.getByRole('article')).toHaveText([/Bone chapel/]);
  await page.getByRole('checkbox', { name: 'Add to this trip: Bone chapel' }).click();
  await page.getByRole('button', { name: 'Create trip with 1 tip' }).click();

  await expect(getItemRow(page, 'Bone chapel')).toContainText('Inês: “Go before ten.”');
});

test('one press turns a past trip’s visited places into a draft guide', async ({
  server,
  openApp,
}) => {
  const [sam, ines] = await Promise.all([server.createUser(), server.createUser()]);
  const tip = await createTip(ines, { placeName: 'Senhora do Monte' });
  const trip = await createTrip(sam, { startDate: '2020-05-03', endDate: '2020-05-07' });
  await addItem(sam, trip, {
    sourceType: 'post',
    sourceId: tip.id,
    note: 'Propose here',
    visited: true,
  });
  await addItem(sam, trip, { title: 'Door code 4711', visited: true });
  await addItem(sam, trip, { title: 'Skipped museum', category: 'sight' });
  const page = await openApp(sam, '/trips');

  await page.getByRole('button', { name: 'Turn into a guide' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('5 days in Lisbon');
  const [, id] = /guides\/(.+)\/edit/.exec(page.url())!;
  await expect
    .poll(async () => (await sam.request('getPost', { params: { id } })).body)
    .toMatchObject({
      status: 'draft',
      body: '',
      sections: [{ heading: 'Senhora do Monte', body: '', tipId: null }],
    });
});

import { expect, test, vi } from 'vitest';

import { setUpSharedTrip } from '../../support/device/test-app';
import { removeItem } from '../../support/trips';

async function editEverySecond({ app, clock, trip, item }, editCount: number) {
  for (let editNumber = 1; editNumber <= editCount; editNumber += 1) {
    app.actions.editItem(trip.id, item.id, { note: `Edit ${editNumber}` });
    await clock.advance(1000);
  }
}

test('a series of edits is written to the cache once', async () => {
  const setup = await setUpSharedTrip();
  await setup.clock.advance(10_000);
  const writeCache = vi.spyOn(setup.app.device.disk.cache, 'set');

  await editEverySecond(setup, 10);
  await setup.clock.advance(10_000);

  expect(writeCache).toHaveBeenCalledOnce();
});

test('a synced edit survives a crash before the cache is written', async () => {
  const setup = await setUpSharedTrip();
  const { app, trip } = setup;
  await editEverySecond(setup, 10);

  await app.setConnected(false);
  await app.restart();

  expect(app.getItems(trip)).toMatchObject([{ note: 'Edit 10' }]);
});

test('another member’s change is written while the app stays in the foreground', async () => {
  const { app, clock, tom, trip, item } = await setUpSharedTrip();
  await clock.advance(10_000);
  await removeItem(tom, item);
  await clock.advance(5000);

  await app.setConnected(false);
  await app.restart();

  expect(app.getTrips()).toMatchObject([{ id: trip.id, items: [] }]);
});

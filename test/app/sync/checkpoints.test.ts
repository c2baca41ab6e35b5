import { expect, test, vi } from 'vitest';

import { setUpSharedTrip } from '../../support/device/test-app';
import { addItem } from '../../support/trips';

async function editRepeatedly({ app, clock, trip, item }, editCount: number) {
  for (let editNumber = 1; editNumber <= editCount; editNumber += 1) {
    app.actions.editItem(trip.id, item.id, { note: `Edit ${editNumber}` });
    await clock.advance(5000);
  }
}

test('a series of edits is written to the cache once', async () => {
  const setup = await setUpSharedTrip();
  await setup.clock.advance(30_000);
  const writeCache = vi.spyOn(setup.app.device.disk.cache, 'set');

  await editRepeatedly(setup, 10);
  await setup.clock.advance(30_000);

  expect(writeCache).toHaveBeenCalledOnce();
});

test('a synced edit survives a crash before the cache is written', async () => {
  const setup = await setUpSharedTrip();
  const { app, trip } = setup;
  await editRepeatedly(setup, 10);

  await app.setConnected(false);
  await app.restart();

  expect(app.getItems(trip)).toMatchObject([{ note: 'Edit 10' }]);
});

test('fetched changes are written although they never pause', async () => {
  const { app, clock, tom, trip } = await setUpSharedTrip();
  await clock.advance(30_000);
  for (const title of ['First', 'Second', 'Third', 'Fourth']) {
    await addItem(tom, trip, { title });
    await clock.advance(1000);
  }

  await app.setConnected(false);
  await app.restart();

  expect(app.getItems(trip).map(({ title }) => title)).toContain('First');
});

test('going to the background removes the records of synced ops', async () => {
  const setup = await setUpSharedTrip();
  const { app, clock } = setup;
  await editRepeatedly(setup, 1);

  app.device.setForeground(false);
  await clock.advance();

  expect([...app.device.disk.values.keys()].filter((key) => key.includes('/ops/'))).toEqual([]);
});

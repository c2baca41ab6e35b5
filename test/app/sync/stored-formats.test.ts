import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setUpSharedTrip } from '../../support/device/test-app';
import { listItems } from '../../support/trips';

/** Stores a rename of the trip's item in the shape of version 1, and starts the app. */
async function startWithStoredOp(version: number) {
  const { app, mia, trip, item } = await setUpSharedTrip();
  const id = randomUUID();
  const updatedAt = item.updatedAt;
  const payload = {
    tripId: trip.id,
    tripTitle: 'Lisbon',
    item,
    changes: { title: 'Brunch' },
    updatedAt,
  };
  const value = {
    id,
    kind: 'editItem',
    payload,
    sequence: 1,
    createdAt: updatedAt,
    attempts: 0,
    mayBeApplied: false,
  };
  const key = `wayword/accounts/${mia.id}/ops/${id}`;

  await app.restart(() => app.device.disk.values.set(key, JSON.stringify({ version, value })));
  return { isStored: app.device.disk.values.has(key), serverItems: await listItems(mia, trip) };
}

test('an op stored by version 1 is sent', async () => {
  expect((await startWithStoredOp(1)).serverItems).toMatchObject([{ title: 'Brunch' }]);
});

test('an op stored by a later release is neither sent nor deleted', async () => {
  expect(await startWithStoredOp(999)).toMatchObject({
    isStored: true,
    serverItems: [{ title: 'Lunch' }],
  });
});

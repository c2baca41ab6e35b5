import type { Trip } from '@wayword/contract/trip';
import { expect } from 'vitest';

import type { TestApp } from '../../support/device/test-app';
import { getTrip } from '../../support/trips';
import type { TestUser } from '../../support/users';
import type { FieldEdit, History } from './history';

function sortById<Value extends { id: string }>(values: Value[]) {
  return values.toSorted((a, b) => a.id.localeCompare(b.id));
}

export async function fetchTrips(user: TestUser) {
  const { items } = await user.call('listTrips');
  return Promise.all(items.map((trip) => getTrip(user, trip)));
}

export function expectNoDuplicateOrRecreatedRecords(history: History, serverTrips: Trip[]) {
  const expectedItemIds = [...history.tripIdsByItemId]
    .filter(([, tripId]) => history.tripIds.has(tripId))
    .map(([itemId]) => itemId)
    .filter((itemId) => !history.removals.some((removal) => removal.itemId === itemId));

  expect(new Set(serverTrips.map(({ id }) => id)), 'the trips').toEqual(history.tripIds);
  const itemIds = serverTrips.flatMap((trip) => trip.items.map(({ id }) => id));
  expect(new Set(itemIds), 'the items').toEqual(new Set(expectedItemIds));
}

export function expectLatestEditsToWin({ edits }: History, serverTrips: Trip[]) {
  for (const item of serverTrips.flatMap((trip) => trip.items)) {
    const itemEdits = edits.filter((edit) => edit.itemId === item.id);
    const latestValues = Object.fromEntries(itemEdits.map(({ field, value }) => [field, value]));
    expect(item, 'the latest edit of each field').toMatchObject(latestValues);
  }
}

function isShownToAuthor({ app, itemId, field, value }: FieldEdit) {
  return app.getChanges().some(({ status, op }) => {
    if (status !== 'failed' || op.kind !== 'editItem') return false;
    return op.payload.item.id === itemId && op.payload.changes[field] === value;
  });
}

/** Returns how many edits lost. An edit that its own author replaced or removed has not lost. */
export function expectLosingEditsToBeShown(history: History) {
  const losingEdits = history.edits.filter((edit, index) => {
    const isByAuthor = (other: Pick<FieldEdit, 'app' | 'itemId'>) =>
      other.app === edit.app && other.itemId === edit.itemId;
    const isReplaced = history.edits
      .slice(index + 1)
      .some((later) => isByAuthor(later) && later.field === edit.field);
    const isTripDeleted = !history.tripIds.has(history.tripIdsByItemId.get(edit.itemId)!);
    const isSuperseded = isReplaced || isTripDeleted || history.removals.some(isByAuthor);
    return !history.wasStored(edit) && !edit.isResolved && !isSuperseded;
  });

  const hiddenEdits = losingEdits.filter((edit) => !isShownToAuthor(edit));
  expect(
    hiddenEdits.map(({ field, value }) => `${field}: ${value}`),
    'edits lost silently',
  ).toEqual([]);
  return losingEdits.length;
}

export async function expectTipsPublishedOnce(history: History, user: TestUser) {
  const expectedTips = [...history.tips]
    .filter(([, tip]) => tip.authorId === user.id)
    .map(([id, { body }]) => ({ id, body }));

  const { items } = await user.call('listUserPosts', { params: { id: user.id } });
  expect(sortById(items), 'the tips').toMatchObject(sortById(expectedTips));
  expect((await user.call('listPoints')).balance, 'the balance').toBe(10 * expectedTips.length);
}

export function expectDeviceToEqualServer(app: TestApp, serverTrips: Trip[]) {
  expect(app.getChanges(), 'the pending changes').toEqual([]);
  expect(sortById(app.getTrips()), 'the device’s trips').toEqual(sortById(serverTrips));
}

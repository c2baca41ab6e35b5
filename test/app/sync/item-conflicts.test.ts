import type { ItemChanges } from '@wayword/contract/trip-item';
import { describe, expect, test } from 'vitest';

import { launchSignedInApp, setUpSharedTrip } from '../../support/device/test-app';
import { editItem, listItems, removeItem } from '../../support/trips';

const HOUR_MS = 3_600_000;

type Side = 'earlier' | 'later';
type Scenario = Record<Side, ItemChanges> & { firstOnline: Side; skewsMs?: Record<Side, number> };

/** Two members edit one item offline, a minute apart, and then reconnect one after the other. */
async function editOffline({ earlier, later, firstOnline, skewsMs }: Scenario) {
  const { environment, clock, mia, tom, trip, item, app } = await setUpSharedTrip();
  const apps = { earlier: app, later: await launchSignedInApp(environment, tom) };
  for (const side of ['earlier', 'later'] as const) {
    apps[side].device.setClockSkew(skewsMs?.[side] ?? 0);
    await apps[side].restart();
    await apps[side].setConnected(false);
    await apps[side].restart();
  }

  await clock.advance(60_000);
  apps.earlier.actions.editItem(trip.id, item.id, earlier);
  await clock.advance(60_000);
  apps.later.actions.editItem(trip.id, item.id, later);
  for (const side of [firstOnline, 'earlier', 'later'] as const) {
    await clock.advance(60_000);
    await apps[side].setConnected(true);
  }
  return { apps, clock, trip, item, getServerItem: async () => (await listItems(mia, trip))[0] };
}

describe.each(['earlier', 'later'] as const)('when the %s edit reconnects first', (firstOnline) => {
  test.each([
    [{ title: 'Brunch' }, { visited: true }],
    [{ visited: true }, { title: 'Brunch' }],
  ])('%o and then %o both hold', async (earlier, later) => {
    const { apps, trip } = await editOffline({ earlier, later, firstOnline });

    for (const app of Object.values(apps)) {
      expect(app.getItems(trip)).toMatchObject([{ title: 'Brunch', visited: true }]);
      expect(app.getChanges()).toEqual([]);
    }
  });

  test('the later name wins although its clock is an hour slow and the other a day fast', async () => {
    const { getServerItem } = await editOffline({
      earlier: { title: 'Brunch' },
      later: { title: 'Dinner' },
      firstOnline,
      skewsMs: { earlier: 24 * HOUR_MS, later: -HOUR_MS },
    });

    expect((await getServerItem()).title).toBe('Dinner');
  });
});

describe('when both rename an item', () => {
  const renames = { earlier: { title: 'Brunch', note: 'At noon' }, later: { title: 'Dinner' } };

  test('the item keeps the name that the later edit replaced', async () => {
    const { getServerItem } = await editOffline({ ...renames, firstOnline: 'earlier' });

    expect(await getServerItem()).toMatchObject({ title: 'Dinner', replacedTitle: 'Brunch' });
  });

  test('the loser sees the winning name, and only the lost field as not synced', async () => {
    const { apps, trip } = await editOffline({ ...renames, firstOnline: 'later' });

    expect(apps.earlier.getItems(trip)).toMatchObject([{ title: 'Dinner', note: 'At noon' }]);
    expect(apps.earlier.getChanges()).toMatchObject([
      { status: 'failed', detail: 'Name: Brunch', resolution: 'applyAgain' },
    ]);
  });

  test('the loser can apply the edit again', async () => {
    const { apps, clock, getServerItem } = await editOffline({ ...renames, firstOnline: 'later' });

    apps.earlier.actions.applyChangeAgain(apps.earlier.getChanges()[0].id);
    await clock.advance();

    expect((await getServerItem()).title).toBe('Brunch');
    expect(apps.earlier.getChanges()).toEqual([]);
  });

  test('a new name from the loser replaces the lost one', async () => {
    const { apps, clock, trip, item } = await editOffline({ ...renames, firstOnline: 'later' });

    apps.earlier.actions.editItem(trip.id, item.id, { title: 'Supper' });
    await clock.advance();

    expect(apps.earlier.getChanges()).toEqual([]);
  });
});

test('applying edits of a removed item again adds it once, with all of them', async () => {
  const { app, clock, mia, tom, trip, item } = await setUpSharedTrip();
  await app.setConnected(false);
  app.actions.editItem(trip.id, item.id, { title: 'Brunch' });
  app.actions.editItem(trip.id, item.id, { note: 'At noon' });
  await removeItem(tom, item);
  await app.setConnected(true);
  expect(app.getItems(trip)).toEqual([]);

  app.actions.applyChangeAgain(app.getChanges()[0].id);
  await clock.advance();

  expect(await listItems(mia, trip)).toMatchObject([{ title: 'Brunch', note: 'At noon' }]);
  expect(app.getChanges()).toEqual([]);
});

test('saving a form does not undo a field that another member changed while it was open', async () => {
  const { app, clock, mia, tom, trip, item } = await setUpSharedTrip();
  await editItem(tom, item, { title: 'Dinner' });
  await clock.advance(1000);

  app.actions.editItem(trip.id, item, { title: item.title, note: 'At noon' });
  await clock.advance();

  expect(await listItems(mia, trip)).toMatchObject([{ title: 'Dinner', note: 'At noon' }]);
});

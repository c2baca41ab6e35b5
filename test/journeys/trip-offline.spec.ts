import type { Page } from '@playwright/test';

import { addItem, createSharedTrip, createTrip, editItem, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';
import { addNote, getItemRow, renameItem } from './support/trip-plan';

/** Waits until the app and the next trip are stored for a start with no connection. */
async function waitUntilReadyOffline(page: Page) {
  await expect(page.getByText('Ready offline')).toBeVisible();
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a note added offline survives a reload, syncs, and reaches another member', async ({
    server,
    openApp,
    openAppOnNewDevice,
  }) => {
    const [sam, tom] = await Promise.all([
      server.createUser({ displayName: 'Sam Lee' }),
      server.createUser(),
    ]);
    const trip = await createSharedTrip(sam, tom);
    await addItem(tom, trip, { title: 'Cais das Ostras', note: 'Booked for eight' });
    const page = await openApp(sam, '/trips');
    const tomPage = await openAppOnNewDevice(tom, `/trips/${trip.id}`);
    await waitUntilReadyOffline(page);

    await page.context().setOffline(true);
    await page.reload();
    await page.getByRole('article', { name: 'Lisbon' }).click();
    await expect(getItemRow(page, 'Cais das Ostras')).toContainText('Booked for eight');
    await addNote(page, 'Flat keys');
    await expect(getItemRow(page, 'Flat keys')).toBeVisible();
    await page.reload();
    await expect(getItemRow(page, 'Flat keys')).toContainText('Waiting to sync');
    await expect(
      page.getByRole('button', { name: 'You’re offline. 1 change will sync later.' }),
    ).toBeVisible();
    await expect(tomPage.getByRole('article')).toHaveCount(1);

    await page.context().setOffline(false);
    await expect(getItemRow(tomPage, 'Flat keys')).toContainText('added by Sam');
    await expect(getItemRow(page, 'Flat keys')).not.toContainText('Waiting to sync');
  });
});

test('an offline edit that lost to a later one is shown and can be applied again', async ({
  server,
  openApp,
}) => {
  const [sam, tom] = await Promise.all([server.createUser(), server.createUser()]);
  const trip = await createSharedTrip(sam, tom);
  const item = await addItem(sam, trip, { title: 'Lunch' });
  const page = await openApp(sam, `/trips/${trip.id}`);
  await expect(getItemRow(page, 'Lunch')).toBeVisible();

  await page.context().setOffline(true);
  await renameItem(page, 'Lunch', 'Lunch by the river');
  await page.getByRole('button', { name: '1 change will sync later' }).click();
  await editItem(tom, item, { title: 'Lunch at the market' });
  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Not synced' })).toBeVisible();
  await expect(page.getByRole('article')).toContainText('Lunch by the river');
  await page.getByRole('button', { name: 'Apply again' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await listItems(tom, trip)).toMatchObject([{ title: 'Lunch by the river' }]);
});

test('a map that fails to download keeps the trip open, and loads on a retry', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const trip = await createTrip(user);
  await addItem(user, trip, { lat: 38.71, lng: -9.14 });
  const page = await openApp(user, `/trips/${trip.id}`);
  await page.route('**/leaflet-map-*.js', (route) => route.abort(), { times: 1 });

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await expect(getItemRow(page, 'Lunch')).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('group', { name: 'Map' })).toBeVisible();
});

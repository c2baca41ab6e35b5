import type { Locator, Page } from '@playwright/test';

import { createImage, uploadPhoto } from '../support/photos';
import { createTip } from '../support/posts';
import { addItem, createTrip, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';
import { waitForOwnPost } from './support/own-post';
import { choosePhotos } from './support/photo-picker';
import { addNote, getItemRow } from './support/trip-plan';

test.use({ serviceWorkers: 'allow' });

/** Also empties the HTTP cache, so that only what the app stored itself is available. */
async function disconnectAfterInstall(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}

async function expectImageToLoad(image: Locator) {
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

test('a cold start offline shows the feed, and a trip, post and photo that were never opened', async ({
  server,
  openApp,
}) => {
  const [mia, tom] = await Promise.all([server.createUser(), server.createUser()]);
  const tip = await createTip(mia, {
    visibility: 'private',
    photoIds: [(await uploadPhoto(mia)).id],
  });
  const trip = await createTrip(mia);
  await addItem(mia, trip, { sourceType: 'post', sourceId: tip.id });
  await createTip(tom);
  const page = await openApp(mia, '/');
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.getByRole('navigation').getByRole('button', { name: 'Trips' }).click();
  await expect(page.getByText('Ready offline')).toBeVisible();
  await disconnectAfterInstall(page);

  await page.goto('/app/');
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.goto(`/app/trips/${trip.id}`);
  await expect(getItemRow(page, 'Cais das Ostras')).toBeVisible();
  await page.goto(`/app/posts/${tip.id}`);

  await expect(page.getByText(tip.body)).toBeVisible();
  await expectImageToLoad(page.getByRole('img', { name: 'Cais das Ostras, photo 1' }));
});

test('a photo queued offline survives a reload and uploads on reconnect', async ({
  server,
  openApp,
}) => {
  const author = await server.createUser();
  const page = await openApp(author, '/tips/new');
  await disconnectAfterInstall(page);
  await page.getByRole('textbox', { name: 'Place name' }).fill('Cais das Ostras');
  await page.getByRole('textbox', { name: 'City' }).fill('Lisbon, Portugal');
  await page.getByRole('textbox', { name: 'Your tip' }).fill('Clams first. Go at six.');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await choosePhotos(page, [await createImage(800, 600).jpeg().toBuffer()]);
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Publish tip' }).click();
  await page.waitForURL(/\/posts\//);

  await page.reload();
  await expectImageToLoad(page.getByRole('img', { name: 'Cais das Ostras, photo 1' }));
  await page.context().setOffline(false);

  await expect(page.getByText('You’re offline.')).toBeHidden();
  expect((await waitForOwnPost(author, 'published')).photos).toMatchObject([{ width: 800 }]);
});

test('two tabs share one queue and send each note once', async ({ server, openApp, context }) => {
  const mia = await server.createUser();
  const trip = await createTrip(mia);
  await addItem(mia, trip);
  const firstTab = await openApp(mia, `/trips/${trip.id}`);
  const secondTab = await context.newPage();
  await secondTab.goto(firstTab.url());
  const tabs = [firstTab, secondTab];
  for (const tab of tabs) await expect(getItemRow(tab, 'Lunch')).toBeVisible();
  await context.setOffline(true);

  await addNote(firstTab, 'Flat keys');
  await addNote(secondTab, 'Ferry times');
  for (const tab of tabs) await expect(tab.getByText('Waiting to sync')).toHaveCount(2);
  await context.setOffline(false);

  await expect
    .poll(() => listItems(mia, trip))
    .toMatchObject([{ title: 'Lunch' }, { title: 'Flat keys' }, { title: 'Ferry times' }]);
  for (const tab of tabs) await expect(tab.getByRole('article')).toHaveCount(3);
});

test('the web app has a valid manifest with a share target', async ({ page }) => {
  await page.goto('/app/welcome');
  const session = await page.context().newCDPSession(page);

  const { errors, data } = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({
    display: 'standalone',
    share_target: { action: '/app/save', method: 'GET' },
  });
});

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createImage, uploadPhoto } from '../support/photos';
import { createTip } from '../support/posts';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/photo-picker';
import { waitForOwnPost } from './support/own-post';

async function fillRequiredFields(page: Page) {
  await page.getByRole('textbox', { name: 'Place name' }).fill('Cais das Ostras');
  await page.getByRole('textbox', { name: 'City' }).fill('Lisbon, Portugal');
  await page.getByRole('textbox', { name: 'Your tip' }).fill('Clams first. Go at six.');
}

test('publishing a tip adds 10 points and a history entry', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/profile');

  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Share a tip' }).click();
  await fillRequiredFields(page);
  await page.getByRole('button', { name: 'Publish tip' }).click();
  await expect(page.getByRole('heading', { name: 'Cais das Ostras' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: '10 points' }).click();

  await expect(page.getByText('You published a tip')).toBeVisible();
});

test('deleting a tip takes its 10 points back', async ({ server, openApp }) => {
  const author = await server.createUser();
  await createTip(author, { placeName: 'Cais das Ostras' });
  const page = await openApp(author, '/profile');
  await expect(page.getByRole('button', { name: '10 points' })).toBeVisible();

  await page.getByText('Cais das Ostras').click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete tip' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: '0 points', exact: true })).toBeVisible();
});

test('a tip’s photos are stored resized, upright and in the chosen order', async ({
  server,
  openApp,
}) => {
  const author = await server.createUser();
  const page = await openApp(author, '/tips/new');
  await fillRequiredFields(page);

  await page.getByRole('button', { name: 'Add photos' }).click();
  await choosePhotos(page, [
    await createImage(800, 600).jpeg().toBuffer(),
    await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  ]);
  await page.getByRole('button', { name: 'Photo 2' }).click();
  await page.getByRole('button', { name: 'Move earlier' }).click();
  await page.getByRole('button', { name: 'Publish tip' }).click();

  await expect(page.getByRole('img', { name: 'Cais das Ostras, photo 1' })).toBeVisible();
  expect((await waitForOwnPost(author, 'published')).photos).toMatchObject([
    { width: 1536, height: 2048 },
    { width: 800, height: 600 },
  ]);
});

test('the transparent part of a picked photo becomes white', async ({ server, openApp }) => {
  const author = await server.createUser();
  const page = await openApp(author, '/tips/new');
  await fillRequiredFields(page);

  await page.getByRole('button', { name: 'Add photos' }).click();
  await choosePhotos(page, [await createImage().ensureAlpha(0).png().toBuffer()]);
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Publish tip' }).click();

  const [photo] = (await waitForOwnPost(author, 'published')).photos;
  const { channels } = await sharp(await (await fetch(photo.url)).arrayBuffer()).stats();
  expect(Math.min(...channels.map((channel) => channel.min))).toBeGreaterThan(250);
});

test('a tip takes its pin from the current position', async ({ server, openApp, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.4779, longitude: 0 });
  const author = await server.createUser();
  const page = await openApp(author, '/tips/new');
  await fillRequiredFields(page);

  await page.getByRole('button', { name: 'Pin (optional)' }).click();
  await page.getByRole('button', { name: 'I’m here' }).click();
  await expect(page.getByText('Your pin')).toBeVisible();
  await page.getByRole('button', { name: 'Use this pin' }).click();
  await page.getByRole('button', { name: 'Publish tip' }).click();

  expect(await waitForOwnPost(author, 'published')).toMatchObject({ lat: 51.4779, lng: 0 });
});

test('a tap on the map pins a tip near the city’s other tips', async ({ server, openApp }) => {
  await createTip(await server.createUser(), {
    city: 'Tavira',
    country: 'PT',
    lat: 37.12,
    lng: -7.65,
  });
  const page = await openApp(await server.createUser(), '/tips/new');
  await page.getByRole('textbox', { name: 'City' }).fill('Tavira, Portugal');

  await page.getByRole('button', { name: 'Pin (optional)' }).click();
  const map = page.getByRole('group', { name: 'Map' });
  await expect(map).toContainText(/\d m$/);
  await map.click();

  await expect(page.getByPlaceholder('Map link or coordinates')).toHaveValue(
    /^37\.1\d+, -7\.6\d+$/,
  );
});

test('the composer keeps an unsent tip over a reload', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/tips/new');
  await fillRequiredFields(page);

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Your tip' })).toHaveValue(
    'Clams first. Go at six.',
  );
});

test('an edited tip shows its new text', async ({ server, openApp }) => {
  const author = await server.createUser();
  const tip = await createTip(author, { placeName: 'Cais das Ostras' });
  const page = await openApp(author, `/posts/${tip.id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit tip' }).click();
  await page.getByRole('textbox', { name: 'Your tip' }).fill('Closed on Mondays now.');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: 'Save to a trip' })).toBeVisible();
  await expect(page.getByText('Closed on Mondays now.')).toBeVisible();
});

test('a photo that failed to load is loaded on reconnecting', async ({
  server,
  context,
  openApp,
}) => {
  const author = await server.createUser();
  const tip = await createTip(author, { photoIds: [(await uploadPhoto(author)).id] });
  await context.route('**/media/**', (route) => route.abort());
  const failedRequest = context.waitForEvent('requestfailed', (request) =>
    request.url().includes('/media/'),
  );
  const page = await openApp(author, `/posts/${tip.id}`);
  await failedRequest;
  await context.setOffline(true);
  await expect(page.getByText('You’re offline.')).toBeVisible();

  await context.unrouteAll();
  await context.setOffline(false);

  await expect(page.locator('img[src*="/media/"]').last()).toHaveJSProperty('naturalWidth', 64);
});

import type { Page } from '@playwright/test';

import { buildItem, createTrip } from '../support/trips';
import { expect, test } from './support/fixtures';
import { dragItem, getItemRow } from './support/trip-plan';

const ITEM_COUNT = 30;

test.use({ hasTouch: true });

test.beforeEach(async ({ server, openApp }) => {
  const sam = await server.createUser();
  const trip = await createTrip(sam, { startDate: '2031-05-03', endDate: '2031-05-04' });
  const items = Array.from({ length: ITEM_COUNT }, (_, index) =>
    buildItem({ title: `Stop ${index + 1}`, day: 1 }),
  );
  await sam.call('addItems', { params: { id: trip.id }, body: { items } });
  await openApp(sam, `/trips/${trip.id}`);
});

function getFirstHandle(page: Page) {
  return page.getByRole('button', { name: 'Move: Stop 1', exact: true });
}

test('a finger drags a row by its handle', async ({ page }) => {
  const handleBox = (await getFirstHandle(page).boundingBox())!;
  const targetBox = (await getItemRow(page, 'Stop 3').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const x = handleBox.x + handleBox.width / 2;

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y: handleBox.y + handleBox.height / 2 }],
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x, y: targetBox.y + targetBox.height / 2 }],
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('article').nth(2)).toHaveAccessibleName('Stop 1');
});

test('a row held at the bottom edge scrolls the list to its end', async ({ page }) => {
  await getFirstHandle(page).hover();
  await page.mouse.down();
  await page.mouse.move(350, 840);
  await expect(getItemRow(page, `Stop ${ITEM_COUNT}`)).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(page.getByRole('article').last()).toHaveAccessibleName('Stop 1');
});

test('a drop does not open the move sheet', async ({ page }) => {
  await dragItem(page, 'Stop 2', getItemRow(page, 'Stop 1'));

  await expect(page.getByRole('article').first()).toHaveAccessibleName('Stop 2');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tap on the handle opens the move sheet', async ({ page }) => {
  await getFirstHandle(page).tap();

  await expect(page.getByRole('dialog', { name: 'Move Stop 1' })).toBeVisible();
});

test('Tab skips the screen below a sheet', async ({ page }) => {
  await getFirstHandle(page).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
});

test('closing a sheet returns the focus to the handle', async ({ page }) => {
  await getFirstHandle(page).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Tab');

  await page.keyboard.press('Escape');

  await expect(getFirstHandle(page)).toBeFocused();
});

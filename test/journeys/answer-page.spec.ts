import type { Page } from '@playwright/test';

import { createAsk } from '../support/posts';
import { expect, test } from './support/fixtures';

test.use({ javaScriptEnabled: false });

let asker;
let ask;

test.beforeEach(async ({ page, server }) => {
  asker = await server.createUser({ displayName: 'Sam Lee' });
  ask = await createAsk(asker);
  await page.goto(ask.answerUrl);
  await page.getByLabel('Your name').fill('Marta');
  await getTipField(page, 1, 'Place').fill('Place 1');
});

function getTipField(page: Page, tipNumber: number, label: string) {
  return page.getByRole('group', { name: `Tip ${tipNumber}` }).getByLabel(label);
}

async function listPlaceNames() {
  const { items } = await asker.call('listAnswers', { params: ask });
  return items.flatMap((answer) => answer.tips.map((tip) => tip.placeName));
}

test('a friend without JavaScript adds five tips and sends them with Enter', async ({ page }) => {
  const addTipButton = page.getByText('Add another tip').filter({ visible: true });
  for (const tipNumber of [2, 3, 4, 5]) {
    await addTipButton.click();
    await getTipField(page, tipNumber, 'Place').fill(`Place ${tipNumber}`);
  }
  await expect(addTipButton).toHaveCount(0);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Sent to Sam' })).toBeVisible();
  await page.reload();
  expect(await listPlaceNames()).toEqual(['Place 1', 'Place 2', 'Place 3', 'Place 4', 'Place 5']);
});

test('after adding a tip by keyboard, Tab moves into it', async ({ page }) => {
  await page.getByText('Add another tip').first().press('Enter');
  await page.keyboard.press('Tab');
  await expect(getTipField(page, 2, 'Place')).toBeFocused();
});

test('a refused link takes the focus and is corrected without retyping the rest', async ({
  page,
}) => {
  const linkField = getTipField(page, 1, 'Link');
  await linkField.fill('javascript:alert(1)');
  await page.getByRole('button', { name: 'Send to Sam' }).click();
  await expect(linkField).toHaveAccessibleDescription(/must be a web address/);
  await expect(linkField).toBeFocused();

  await linkField.fill('example.com');
  await page.getByRole('button', { name: 'Send to Sam' }).click();
  await expect(page.getByRole('heading', { name: 'Sent to Sam' })).toBeVisible();
  expect(await listPlaceNames()).toEqual(['Place 1']);
});

import { randomUUID } from 'node:crypto';

import { createAsk, createGuide, createTip } from '../support/posts';
import { expect, test } from './support/fixtures';

/** A word that no other test on this worker's database uses. */
function generateWord() {
  return `Q${randomUUID()
    .slice(-12)
    .replace(/\d/g, (digit) => 'ghijklmnop'[Number(digit)])}`;
}

test('a budget filter shows only tips in that band', async ({ server, openApp }) => {
  const city = generateWord();
  const author = await server.createUser();
  await createTip(author, { city, placeName: 'Market stall', budgetBand: 1 });
  await createTip(author, { city, placeName: 'Tasting menu', budgetBand: 4 });
  await createTip(author, { city, placeName: 'No budget given' });
  const page = await openApp(await server.createUser(), '/search');
  await page.getByRole('searchbox', { name: 'Place' }).fill(city);
  await expect(page.getByRole('article')).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Low cost' }).click();

  await expect(page.getByRole('article')).toHaveText([/Market stall/]);
});

test('the Guide filter shows only guides', async ({ server, openApp }) => {
  const city = generateWord();
  const author = await server.createUser();
  await createTip(author, { city });
  await createAsk(author, { city });
  await createGuide(author, { city, title: 'Three slow days' });
  const page = await openApp(await server.createUser(), `/search?place=${city}`);
  await expect(page.getByRole('article')).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Guide' }).click();

  await expect(page.getByRole('article')).toHaveText([/Three slow days/]);
});

test('a person found by name opens as a profile', async ({ server, openApp }) => {
  const displayName = generateWord();
  await server.createUser({ displayName });
  const page = await openApp(await server.createUser(), '/search');

  await page
    .getByRole('searchbox', { name: 'Search posts and people' })
    .fill(displayName.slice(0, 9));
  await page.getByText(displayName).click();

  await expect(page.getByRole('heading', { name: displayName })).toBeVisible();
});

import { createTip } from '../support/posts';
import { expect, test } from './support/fixtures';

test('the feed keeps its position on a later page after a profile is closed', async ({
  server,
  openApp,
}) => {
  const author = await server.createUser({ displayName: 'Pia Prolific' });
  for (let index = 0; index < 45; index += 1)
    await createTip(author, { placeName: `Stop ${index}.` });
  const reader = await server.createUser();
  await reader.call('followUser', { params: { id: author.id } });
  const page = await openApp(reader);
  await page.getByRole('tab', { name: 'Following' }).click();
  // The last card, which scrolling cannot overshoot.
  const card = page.getByRole('article').filter({ hasText: 'Stop 0.' });
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(card).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  // Hovering waits until the card has stopped moving.
  await card.hover();
  const expectedBox = await card.boundingBox();

  await card.getByRole('button', { name: 'Pia Prolific' }).click();
  await page.getByRole('button', { name: '1 follower' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('following a suggested traveller fills an empty Following feed', async ({
  server,
  openApp,
}) => {
  await createTip(await server.createUser());
  const page = await openApp(await server.createUser());
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByText('Find your people')).toBeVisible();

  await page
    .getByRole('button', { name: /^Follow / })
    .first()
    .click();

  await expect(page.getByRole('article').first()).toBeVisible();
});

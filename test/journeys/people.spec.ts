import { createTip } from '../support/posts';
import { expect, test } from './support/fixtures';

test('following raises the follower count and fills the Following feed', async ({
  server,
  openApp,
}) => {
  const author = await server.createUser({ displayName: 'Bea Lopes' });
  await createTip(author, { placeName: 'The quiet beach' });
  const page = await openApp(await server.createUser(), `/users/${author.id}`);
  await expect(page.getByRole('button', { name: '0 followers' })).toBeVisible();

  await page.getByRole('button', { name: 'Follow Bea Lopes' }).click();

  await expect(page.getByRole('button', { name: '1 follower' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByRole('article')).toHaveText([/The quiet beach/]);
});

test('blocking removes the user’s posts from the feed', async ({ server, openApp }) => {
  const author = await server.createUser({ displayName: 'Rex Noisy' });
  await createTip(author, { placeName: 'The loud bar' });
  const page = await openApp(await server.createUser());
  await page.getByRole('button', { name: 'Rex Noisy', exact: true }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block Rex Noisy?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await expect(page.getByRole('article').filter({ hasText: 'The loud bar' })).toHaveCount(0);
});

test('a blocked user cannot open the blocker’s profile', async ({ server, openApp }) => {
  const [blocker, blocked] = await Promise.all([server.createUser(), server.createUser()]);
  await blocker.call('blockUser', { params: { id: blocked.id } });

  const page = await openApp(blocked, `/users/${blocker.id}`);

  await expect(page.getByText('This profile isn’t available')).toBeVisible();
});

import { json } from 'node:stream/consumers';

import { createAsk } from '../support/posts';
import { createSharedTrip } from '../support/trips';
import { expect, test } from './support/fixtures';

test('appearance and the e-mail setting persist after a reload', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/settings');

  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'E-mail me about answers' }).click();
  await expect.poll(() => user.call('getAccount')).toMatchObject({ emailOnAnswers: false });
  await page.reload();

  await expect(page.getByRole('switch', { name: 'E-mail me about answers' })).not.toBeChecked();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('Download my data saves a file with the user’s posts', async ({ server, openApp }) => {
  const user = await server.createUser();
  const ask = await createAsk(user);
  const page = await openApp(user, '/settings');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const download = await downloadPromise;

  expect(await json(await download.createReadStream())).toMatchObject({
    posts: [{ body: ask.body }],
  });
});

test('signing out everywhere returns another device to Welcome', async ({
  server,
  openApp,
  openAppOnNewDevice,
}) => {
  const user = await server.createUser();
  const otherPage = await openAppOnNewDevice(user, '/notifications');
  await expect(otherPage.getByRole('heading', { name: 'Nothing new yet' })).toBeVisible();
  const page = await openApp(user, '/settings');

  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(otherPage.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('deleting the account first names the shared trips that go with it', async ({
  server,
  openApp,
}) => {
  const [owner, editor] = await Promise.all([server.createUser(), server.createUser()]);
  await createSharedTrip(owner, editor);
  const editorTrip = await createSharedTrip(editor, owner);
  const page = await openApp(owner, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/^Shared with/)).toHaveText([`Shared with ${editor.displayName}`]);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect((await editor.call('listTrips')).items).toMatchObject([{ id: editorTrip.id }]);
});

import { createTrip, getTrip } from '../support/trips';
import { expect, test } from './support/fixtures';
import { signUp } from './support/sign-up';
import { addNote, getItemRow } from './support/trip-plan';

test('the invite link makes an editor, who can add an item but not delete the trip', async ({
  server,
  openApp,
  openAppOnNewDevice,
}) => {
  const [sam, tom] = await Promise.all([
    server.createUser(),
    server.createUser({ displayName: 'Tom Okafor' }),
  ]);
  const trip = await createTrip(sam);
  const page = await openApp(sam, `/trips/${trip.id}`);
  await page.getByRole('button', { name: 'Members' }).click();
  await page.getByRole('button', { name: 'Invite by link' }).click();
  const inviteUrl = await page.getByRole('dialog').getByText('/i/').innerText();
  await page.keyboard.press('Escape');

  const tomPage = await openAppOnNewDevice(tom);
  await tomPage.goto(inviteUrl);
  await tomPage.getByRole('link', { name: 'Join in the browser' }).click();
  await tomPage.getByRole('button', { name: 'Join trip' }).click();
  await addNote(tomPage, 'Tram 28 early');
  await tomPage.getByRole('button', { name: 'Trip options' }).click();

  await expect(tomPage.getByRole('button', { name: 'Leave trip' })).toBeVisible();
  await expect(tomPage.getByText('Delete trip')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Tom Okafor @' })).toContainText('Editor');
  await expect(page.getByRole('button', { name: 'Delete trip' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getItemRow(page, 'Tram 28 early')).toContainText('added by Tom');
});

test('an invitation survives signing up', async ({ server, page }) => {
  const sam = await server.createUser({ displayName: 'Sam Lee' });
  const trip = await createTrip(sam);

  await page.goto(trip.inviteUrl);
  await page.getByRole('link', { name: 'Join in the browser' }).click();
  await signUp(page, server);

  await expect(page.getByText('Sam Lee’s trip')).toBeVisible();
  await page.getByRole('button', { name: 'Join trip' }).click();
  await expect(page).toHaveURL(`/app/trips/${trip.id}`);
  expect((await getTrip(sam, trip)).members).toMatchObject([{ role: 'owner' }, { role: 'editor' }]);
});

import { createAsk, submitAnswerForm } from '../support/posts';
import { createTrip } from '../support/trips';
import { expect, test } from './support/fixtures';

test('a new answer raises the badge, and its notification opens the ask', async ({
  server,
  openApp,
}) => {
  const asker = await server.createUser();
  const ask = await createAsk(asker);
  const page = await openApp(asker);
  const clearedBell = page.getByRole('button', { name: 'Notifications', exact: true });
  await expect(clearedBell).toBeVisible();

  await submitAnswerForm(ask.answerUrl, { name: 'Marta' });
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /Marta answered your ask about Lisbon.*New/ }).click();
  await expect(page).toHaveURL(`/app/posts/${ask.id}`);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(clearedBell).toBeVisible();
});

test('one invitation is declined, and accepting another opens its trip', async ({
  server,
  openApp,
}) => {
  const [owner, follower] = await Promise.all([server.createUser(), server.createUser()]);
  await follower.call('followUser', { params: { id: owner.id } });
  const page = await openApp(follower, '/notifications');
  async function inviteToNewTrip(title: string) {
    const trip = await createTrip(owner, { title });
    await owner.call('inviteFollower', { params: { id: trip.id, userId: follower.id } });
    await expect(page.getByText(`invited you to ${title}`)).toBeVisible();
    return trip;
  }

  await inviteToNewTrip('Oslo');
  await page.getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByText('invited you to Oslo')).toBeHidden();

  const trip = await inviteToNewTrip('Naples');
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page).toHaveURL(`/app/trips/${trip.id}`);
  expect((await follower.call('listTrips')).items).toMatchObject([{ title: 'Naples' }]);
});

import { createTip } from '../support/posts';
import { addItem, createTrip, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';

for (const key of ['Space', 'Enter']) {
  test(`${key} ticks a focused row`, async ({ server, openApp }) => {
    const sam = await server.createUser();
    const trip = await createTrip(sam);
    await addItem(sam, trip);
    const page = await openApp(sam, `/trips/${trip.id}`);

    await page.getByRole('checkbox').press(key);

    await expect(page.getByRole('checkbox')).toBeChecked();
  });
}

test('Enter opens a focused link row', async ({ server, context, openApp }) => {
  const page = await openApp(await server.createUser(), '/settings');
  const termsPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Terms' }).press('Enter');

  await expect(await termsPage).toHaveURL('/terms');
});

test('a closing sheet ignores a second click', async ({ server, openApp }) => {
  const [sam, ines] = await Promise.all([server.createUser(), server.createUser()]);
  const trip = await createTrip(sam, { title: 'Spring break' });
  const page = await openApp(sam, `/posts/${(await createTip(ines)).id}`);
  await page.getByRole('button', { name: /^Save to/ }).click();
  const tripButton = page.getByRole('dialog').getByRole('button', { name: 'Spring break' });

  await tripButton.evaluate(async (button: HTMLElement) => {
    button.click();
    await Promise.resolve();
    button.click();
  });
  await page.getByRole('button', { name: 'View', exact: true }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect.poll(() => listItems(sam, trip)).toHaveLength(1);
});

test('the browser asks before it closes a page with an unsaved note', async ({
  server,
  openApp,
}) => {
  const sam = await server.createUser();
  const page = await openApp(sam, `/trips/${(await createTrip(sam)).id}`);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Write a note' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Flat keys');

  const dialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});

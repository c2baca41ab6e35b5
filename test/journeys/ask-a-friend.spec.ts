import { listItems } from '../support/trips';
import { pickDateRange } from './support/date-picker';
import { expect, test } from './support/fixtures';
import { signUp } from './support/sign-up';

/** The year in which 3 May is next a future date. */
function getTripYear() {
  const today = new Date();
  return today.getFullYear() + (today.getMonth() >= 4 ? 1 : 0);
}

test('a new traveller plans a trip, asks a friend without an account and saves the tip', async ({
  page,
  browser,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/app/');
  const { email } = await signUp(page, server);
  const tabBar = page.getByRole('navigation');
  const tripCard = page.getByRole('article', { name: 'Lisbon' });

  await test.step('Trips starts empty, with a New trip button', async () => {
    await tabBar.getByRole('button', { name: 'Trips' }).click();
    await expect(page.getByRole('heading', { name: 'Where to next?' })).toBeVisible();
    await page.getByRole('button', { name: 'New trip' }).last().click();
  });

  await test.step('Lisbon, 3–7 May appears under Upcoming', async () => {
    await page.getByRole('textbox', { name: 'Destination' }).fill('Lisbon, Portugal');
    await pickDateRange(page, `${getTripYear()}-05-03`, `${getTripYear()}-05-07`);
    await page.getByRole('button', { name: 'Create trip' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('heading', { name: /Upcoming|Bucket list|Past/ })).toHaveText([
      'Upcoming',
    ]);
    await expect(tripCard).toContainText('3–7 May');
    await tripCard.click();
  });

  await test.step('an answer from the link appears within five seconds', async () => {
    await page.getByRole('button', { name: 'Ask for tips' }).last().click();
    await expect(page.getByRole('textbox', { name: 'Your question' })).toBeFocused();
    await page.keyboard.insertText('We love seafood and a good view. What shouldn’t we miss?');
    await page.getByRole('radio', { name: 'Moderate' }).click();
    await page.getByRole('button', { name: 'Ask and share the link' }).click();
    await page.getByRole('button', { name: 'Copy link' }).click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const answerUrl = await page.evaluate(() => navigator.clipboard.readText());
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText(/^Lisbon · 3–7 May.* · Moderate$/)).toBeVisible();

    const guestPage = await browser.newPage({ javaScriptEnabled: false });
    await guestPage.goto(answerUrl);
    await guestPage.getByLabel('Your name').fill('Marta');
    const tipFields = guestPage.getByRole('group', { name: 'Tip 1' });
    await tipFields.getByLabel('Place').fill('Cais das Ostras');
    await tipFields.getByLabel('Why go?').fill('Clams first, steak sandwich last.');
    await guestPage.getByRole('button', { name: 'Send to Sam' }).click();

    await expect(page.getByRole('article')).toContainText('Clams first', { timeout: 5000 });
    await guestPage.close();
  });

  const traveller = await server.signIn(email);

  await test.step('the asker is notified', async () => {
    const { items } = await traveller.call('listNotifications');
    expect(items).toMatchObject([{ type: 'answer.created', actorName: 'Marta' }]);
  });

  await test.step('the saved tip is listed in Lisbon as an answer tip', async () => {
    await page.getByRole('button', { name: 'Save to trip: Cais das Ostras' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Lisbon/ })
      .click();
    await expect(page.getByRole('button', { name: 'In Lisbon: Cais das Ostras' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Marta: “Clams first, steak sandwich last.”')).toBeVisible();

    const {
      items: [trip],
    } = await traveller.call('listTrips');
    await expect
      .poll(() => listItems(traveller, trip!))
      .toMatchObject([{ sourceType: 'answerTip', title: 'Cais das Ostras' }]);
  });
});

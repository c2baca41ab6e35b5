import { startPageServer } from '../support/page-server';
import { createImage } from '../support/photos';
import { createTrip, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';

const PAGE_TITLE = 'Ten rooftop bars worth the stairs';
let site, pageUrl, mia, trip;

test.beforeAll(async () => {
  site = await startPageServer();
  const imageUrl = site.addPage(await createImage().png().toBuffer(), 'image/png');
  pageUrl = site.addPage(
    `<title>${PAGE_TITLE}</title><meta property="og:image" content="${imageUrl}">`,
  );
});

test.afterAll(() => site.stop());

test.beforeEach(async ({ server }) => {
  mia = await server.createUser();
  trip = await createTrip(mia);
});

/** The URL that a browser opens when `content` is shared to the installed web app. */
async function buildShareUrl(page, content) {
  const manifestUrl = await page.locator('link[rel=manifest]').evaluate((link) => link.href);
  const { share_target: target } = await (await page.request.get(manifestUrl)).json();
  const url = new URL(target.action, manifestUrl);
  for (const [name, value] of Object.entries(content))
    url.searchParams.set(target.params[name], value);
  return url.href;
}

test('a shared URL becomes a web item with its page’s title in the chosen trip', async ({
  openApp,
}) => {
  const chosenTrip = await createTrip(mia, { title: 'Porto', bucketList: true });
  const page = await openApp(mia);
  await page.goto(await buildShareUrl(page, { url: pageUrl }));

  await expect(page.getByText(PAGE_TITLE)).toBeVisible();
  await expect(page.getByRole('img', { name: 'The page’s picture' })).toBeVisible();
  await page.getByRole('radio', { name: /Porto/ }).click();
  await page.getByRole('button', { name: 'Save to Porto' }).click();

  await expect(page.getByRole('article', { name: PAGE_TITLE })).toBeVisible();
  await expect
    .poll(() => listItems(mia, chosenTrip))
    .toMatchObject([
      { sourceType: 'web', url: pageUrl, title: PAGE_TITLE, imageUrl: expect.any(String) },
    ]);
});

test('a share made while signed out opens after sign-in, with its link unchanged', async ({
  page,
  server,
}) => {
  const url = `${pageUrl}?q=fish%20%26%20chips+100%25&b=2#menu`;
  await page.goto('/app/');
  await page.goto(await buildShareUrl(page, { text: `Best tascas ${url}` }));

  await page.getByRole('textbox').fill(mia.email);
  await page.keyboard.press('Enter');
  await page.waitForURL(/\/code/);
  await page.getByRole('textbox', { name: /code/i }).fill(server.inbox.getSignInCode(mia.email));
  await expect(page.getByText('This page gave us no preview')).toBeVisible();
  await page.getByRole('button', { name: 'Save to Lisbon' }).click();

  await expect.poll(() => listItems(mia, trip)).toMatchObject([{ title: 'Best tascas', url }]);
});

test('the same share delivered again makes one item', async ({ openApp }) => {
  const page = await openApp(mia);
  const shareUrl = await buildShareUrl(page, { url: pageUrl });
  await page.goto(shareUrl);
  await page.getByRole('button', { name: 'Save to Lisbon' }).click();

  await page.goto(shareUrl);
  await expect(page.getByRole('radio', { name: /already saved/ })).toBeChecked();
  await page.getByRole('button', { name: 'Open Lisbon' }).click();

  await expect(page.getByRole('article')).toHaveText([new RegExp(PAGE_TITLE)]);
});

test('a link pasted offline is saved at once and filled in later', async ({ openApp, context }) => {
  const page = await openApp(mia, `/trips/${trip.id}`);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await context.setOffline(true);
  await page.getByRole('dialog').getByText('Paste a link').click();

  await page.getByRole('textbox', { name: 'Link' }).fill(pageUrl);
  await expect(page.getByText('when you’re back online')).toBeVisible();
  await page.getByRole('button', { name: 'Save to Lisbon' }).click();
  await expect(page.getByRole('article', { name: '127.0.0.1' })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('article', { name: PAGE_TITLE })).toBeVisible();
});

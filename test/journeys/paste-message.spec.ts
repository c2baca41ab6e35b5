import { createTrip, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';

const MAP_LINK = 'https://maps.apple.com/?ll=41.1,-8.6&q=Casa%20Azul';
const MESSAGE = `You’ll love it!\n1. Casa Azul - ask for the terrace ${MAP_LINK}\n2. tile museum`;

test('a friend’s shared message becomes tips that are edited before they are saved', async ({
  server,
  openApp,
}) => {
  const mia = await server.createUser();
  const trip = await createTrip(mia);
  const page = await openApp(mia, `/save?text=${encodeURIComponent(MESSAGE)}`);

  await page.getByRole('button', { name: 'Split it' }).click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Marta');
  await page.getByRole('button', { name: 'Find the tips' }).click();
  await page.getByRole('button', { name: 'Remove tip 1' }).click();
  await page.getByRole('group', { name: 'Tip 2' }).getByLabel('Place').fill('The tile museum');
  await page.getByRole('button', { name: 'Save 2 tips to Lisbon' }).click();

  await expect(page.getByRole('article', { name: 'Casa Azul' })).toContainText('Marta');
  await expect
    .poll(() => listItems(mia, trip))
    .toMatchObject([
      {
        title: 'Casa Azul',
        note: 'ask for the terrace',
        url: MAP_LINK,
        lat: 41.1,
        recommendedBy: 'Marta',
      },
      { title: 'The tile museum', url: null, recommendedBy: 'Marta' },
    ]);
});

import { readFile } from 'node:fs/promises';

import { addItem, createTrip, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';

let mia, trip;

test.beforeEach(async ({ server }) => {
  mia = await server.createUser();
  trip = await createTrip(mia);
  await addItem(mia, trip, { title: 'Casa Azul', lat: 41.1, lng: -8.6 });
});

async function chooseFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'Porto.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('ticked places from a file join the trip, without those it has', async ({ openApp }) => {
  const page = await openApp(mia, `/trips/${trip.id}`);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('dialog').getByText('Import places').click();

  await chooseFile(page, 'PK\x03\x04');
  await expect(page.getByRole('alert')).toContainText('Unzip it');
  await chooseFile(page, 'Name,Lat,Lng,Note\nCasa Azul,41.1,-8.6\nMarket,41.2,-8.7\nZoo\n,,,Nice');
  await expect(page.getByText('Already in Lisbon (1)')).toBeVisible();
  await expect(page.getByText('No name, link or pin (1)')).toBeVisible();
  await page.getByRole('checkbox', { name: /Zoo/ }).click();
  await page.getByRole('button', { name: 'Add 1 place' }).click();

  await expect(page.getByRole('article', { name: 'Market' })).toBeVisible();
  await expect
    .poll(() => listItems(mia, trip))
    .toMatchObject([{ title: 'Casa Azul' }, { title: 'Market', lat: 41.2 }]);
});

test('the preview of a long file mounts only the rows near the screen', async ({ openApp }) => {
  const page = await openApp(mia, `/trips/${trip.id}/import`);
  const names = Array.from({ length: 1999 }, (_value, index) => `Place ${index}`);
  await chooseFile(page, ['Name', ...names].join('\n'));

  await expect(page.getByRole('button', { name: 'Add 1,999 places' })).toBeEnabled();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});

test('a trip downloads as a file for a map app', async ({ openApp }) => {
  const page = await openApp(mia, `/trips/${trip.id}`);
  await page.getByRole('button', { name: 'Trip options' }).click();
  await page.getByRole('dialog').getByText('Export', { exact: true }).click();
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: /GPX/ }).click();

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe('Lisbon.gpx');
  expect(await readFile(await download.path(), 'utf8')).toContain('<wpt lat="41.1" lon="-8.6">');
});

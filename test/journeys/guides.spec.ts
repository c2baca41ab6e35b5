import { randomUUID } from 'node:crypto';

import { createImage } from '../support/photos';
import { createGuide, createTip, updatePost } from '../support/posts';
import { createTrip, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';
import { waitForOwnPost } from './support/own-post';
import { choosePhotos } from './support/photo-picker';

test('a guide is written, previewed and published', async ({ server, openApp }) => {
  const author = await server.createUser();
  const tip = await createTip(author, { placeName: 'Cais das Ostras' });
  const page = await openApp(author, '/guides/new');
  const secondSection = page.getByRole('group', { name: 'Section 2' });

  await page.getByRole('button', { name: 'Add a cover photo' }).click();
  await choosePhotos(page, [await createImage(800, 600).jpeg().toBuffer()]);
  await expect(page.getByRole('button', { name: 'Change cover photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lisbon without the queues');
  await page.getByRole('textbox', { name: 'Destination' }).fill('Lisbon, Portugal');
  await page.getByRole('textbox', { name: 'Heading' }).fill('Walk down');
  await page.getByRole('button', { name: 'Add a section' }).click();
  await secondSection.getByRole('button', { name: 'Linked tip' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cais das Ostras' }).click();
  await secondSection.getByRole('button', { name: 'Move up' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('dialog').getByRole('heading', { name: 'Walk down' })).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('button', { name: 'Save guide to a trip' })).toBeVisible();
  const guideId = page.url().split('/').pop()!;
  await expect
    .poll(async () => (await author.request('getPost', { params: { id: guideId } })).body)
    .toMatchObject({
      status: 'published',
      photos: [{ width: 800 }],
      sections: [{ heading: 'Cais das Ostras', tipId: tip.id }, { heading: 'Walk down' }],
    });
});

test('an unfinished guide saves itself as a draft', async ({ server, openApp }) => {
  const author = await server.createUser();
  const page = await openApp(author, '/guides/new');

  await page.getByRole('textbox', { name: 'Title' }).fill('Half a thought');
  await page.getByRole('button', { name: 'Close' }).click();

  expect((await waitForOwnPost(author, 'draft')).title).toBe('Half a thought');
});

test('publishing an empty guide names each missing part', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/guides/new');

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Title is required.')).toBeVisible();
  await expect(page.getByText('Destination is required.')).toBeVisible();
  await expect(page.getByText('Add at least one section.')).toBeVisible();
});

test('changes kept on the device never overwrite a newer guide', async ({ server, openApp }) => {
  const author = await server.createUser();
  const guide = await createGuide(author);
  const page = await openApp(author, `/guides/${guide.id}/edit`);
  await page.getByRole('textbox', { name: 'Title' }).fill('From the old phone');
  await updatePost(author, guide, { title: 'From the new phone' });
  await page.reload();

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Not synced', { exact: true })).toBeVisible();
  expect((await waitForOwnPost(author, 'published')).title).toBe('From the new phone');
});

test('a reader saves one tip and then the whole guide', async ({ server, openApp }) => {
  const author = await server.createUser();
  const tip = await createTip(author, { placeName: 'Cais das Ostras' });
  const sections = [{ id: randomUUID(), heading: 'Lunch', body: '', tipId: tip.id }];
  const guide = await createGuide(author, { sections });
  const reader = await server.createUser();
  const trip = await createTrip(reader, { title: 'Spring break' });
  const page = await openApp(reader, `/posts/${guide.id}`);

  await page.getByRole('button', { name: 'Save: Cais das Ostras' }).click();
  await page.getByRole('dialog').getByText('Spring break').click();
  await page.getByRole('button', { name: 'Save guide to a trip' }).click();
  await page.getByRole('dialog').getByText('Spring break').click();

  await expect
    .poll(() => listItems(reader, trip))
    .toMatchObject([{ sourceId: tip.id }, { sourceId: guide.id }]);
});

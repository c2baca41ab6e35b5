import { buildAnswerTip, createAnswer, createAsk, submitAnswerForm } from '../support/posts';
import { createTrip, listItems } from '../support/trips';
import { expect, test } from './support/fixtures';

test('tips are grouped by place over every page, and Save all adds each place once', async ({
  server,
  openApp,
}) => {
  const [asker, friend] = await Promise.all([server.createUser(), server.createUser()]);
  const [ask, trip] = await Promise.all([createAsk(asker), createTrip(asker)]);
  await submitAnswerForm(ask.answerUrl, {
    name: 'Marta',
    place: 'Pastéis de Belém',
    note: 'Eat them warm.',
  });
  await submitAnswerForm(ask.answerUrl, { name: 'Dad', place: 'pasteis de belem!' });
  await Promise.all(Array.from({ length: 20 }, () => createAnswer(friend, ask, { tips: [] })));
  await createAnswer(friend, ask, {
    tips: [
      buildAnswerTip({ placeName: 'The tile museum' }),
      buildAnswerTip({ placeName: 'PASTEIS DE BELEM' }),
    ],
  });
  const page = await openApp(asker, `/posts/${ask.id}`);

  await page.getByRole('tab', { name: 'By place · 2' }).click();
  const topPlace = page.getByRole('article').filter({ hasText: '3 people said this' });
  await topPlace.getByRole('button', { name: '1 more' }).click();
  await expect(topPlace).toContainText('Eat them warm.');

  await page.getByRole('button', { name: 'Save all' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Lisbon/ })
    .click();
  await expect(page.getByRole('button', { name: /^In Lisbon/ })).toHaveCount(2);
  await expect
    .poll(() => listItems(asker, trip))
    .toMatchObject([{ title: 'Pastéis de Belém' }, { title: 'The tile museum' }]);
});

test('an answer written in the app survives a reload and reaches the asker', async ({
  server,
  openApp,
}) => {
  const [asker, friend] = await Promise.all([server.createUser(), server.createUser()]);
  const ask = await createAsk(asker);
  const page = await openApp(friend, `/posts/${ask.id}`);

  await page.getByRole('button', { name: 'Answer', exact: true }).click();
  await page.getByRole('textbox', { name: 'Place' }).fill('Senhora do Monte');
  await page.getByRole('textbox', { name: 'Link' }).fill('www.example.com/view');
  await page.reload();
  await page.getByRole('button', { name: 'Send answer' }).click();

  await expect(page.getByRole('article')).toContainText('Senhora do Monte');
  await expect
    .poll(async () => (await asker.call('listAnswers', { params: { id: ask.id } })).items)
    .toMatchObject([{ authorId: friend.id, tips: [{ url: 'https://www.example.com/view' }] }]);
});

test('the asker reports an answer and removes it', async ({ server, openApp }) => {
  const asker = await server.createUser();
  const ask = await createAsk(asker);
  await submitAnswerForm(ask.answerUrl, { name: 'Cheap Tours' });
  const {
    items: [answer],
  } = await asker.call('listAnswers', { params: { id: ask.id } });
  const page = await openApp(asker, `/posts/${ask.id}`);
  const menuButton = page.getByRole('button', { name: 'Options for the answer from Cheap Tours' });

  await menuButton.click();
  await page.getByRole('button', { name: 'Report answer' }).click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  const responsePromise = page.waitForResponse('**/reports');
  await page.getByRole('button', { name: 'Send report' }).click();
  const response = await responsePromise;
  expect(response.ok()).toBe(true);
  expect(response.request().postDataJSON()).toMatchObject({
    subjectType: 'answer',
    subjectId: answer!.id,
    reason: 'spam',
  });

  await menuButton.click();
  await page.getByRole('button', { name: 'Remove answer' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'No answers yet' })).toBeVisible();
});

test('contacts from the browser’s picker get separate texts and a Bcc e-mail', async ({
  server,
  openApp,
  page,
}) => {
  const asker = await server.createUser();
  const ask = await createAsk(asker);
  const openedUrls: string[] = [];
  await page.exposeFunction('recordOpenedUrl', (url: string) => openedUrls.push(url));
  // Desktop Chromium has neither the Contact Picker API nor apps for sms: and mailto: URLs.
  await page.addInitScript(`
    window.open = (url) => void recordOpenedUrl(url);
    navigator.contacts = { select: async () => [
      { name: ['Dad'], tel: ['+44 7700 900102'], email: [] },
      { name: ['Marta'], tel: [], email: ['marta@example.test'] },
    ] };`);
  await openApp(asker, `/posts/${ask.id}`);

  await page.getByRole('button', { name: 'Share your ask' }).click();
  await page.getByRole('button', { name: 'Pick from contacts' }).click();
  await page.getByRole('button', { name: 'Choose people' }).click();
  await page.getByRole('checkbox', { name: 'Dad' }).click();
  await page.getByRole('checkbox', { name: 'Marta' }).click();
  await page.getByRole('button', { name: 'Ask 2 people' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Tips?');
  await page.getByRole('button', { name: 'Text Dad' }).click();
  await page.getByRole('button', { name: 'E-mail Marta' }).click();

  await expect
    .poll(() => openedUrls.map(decodeURIComponent))
    .toEqual([
      `sms:+447700900102?body=Tips? ${ask.answerUrl}`,
      `mailto:?bcc=marta@example.test&subject=Any tips for Lisbon?&body=Tips? ${ask.answerUrl}`,
    ]);
});

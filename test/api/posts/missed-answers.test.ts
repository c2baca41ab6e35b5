import { randomUUID } from 'node:crypto';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { mailMissedAnswersJob } from '../../../services/api/src/domain/answer/mail-missed-answers';
import { ServiceUnavailableError } from '../../../services/api/src/service-unavailable-error';
import { openPage } from '../../support/pages';
import { createAnswer, createAsk, submitAnswerForm } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let asker;
let ask;

beforeEach(async () => {
  asker = await server.createUser();
  ask = await createAsk(asker);
});

function getAnswerMails() {
  return server.inbox.getMessagesTo(asker.email).filter((mail) => mail.headers['list-unsubscribe']);
}

async function deliverAnswerMails() {
  await server.runJobs();
  return getAnswerMails();
}

async function getUnsubscribeUrl() {
  await submitAnswerForm(ask.answerUrl);
  const [{ headers }] = await deliverAnswerMails();
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  return headers['list-unsubscribe'].slice(1, -1);
}

test('the e-mail waits ten minutes', async () => {
  await submitAnswerForm(ask.answerUrl);
  const jobs = await server.database.query(
    'SELECT (run_at - created_at)::text AS delay FROM graphile_worker.jobs WHERE task_identifier = $1',
    [mailMissedAnswersJob.name],
  );
  expect(jobs).toContainEqual({ delay: '00:10:00' });
});

test('one e-mail covers all unseen answers and links to each ask', async () => {
  const secondAsk = await createAsk(asker, { city: 'Porto' });
  await submitAnswerForm(ask.answerUrl, { name: 'Marta' });
  await submitAnswerForm(ask.answerUrl, { name: 'Dad', place: 'The castle' });
  await submitAnswerForm(secondAsk.answerUrl, { name: 'Jo' });
  const mails = await deliverAnswerMails();
  expect(mails).toMatchObject([{ subject: '3 new answers to your asks' }]);
  for (const phrase of [
    'Dad recommends The castle',
    `/posts/${ask.id}`,
    `/posts/${secondAsk.id}`,
  ]) {
    expect(mails[0].text).toContain(phrase);
  }
});

test('a later e-mail repeats no answer', async () => {
  await submitAnswerForm(ask.answerUrl, { name: 'Marta' });
  await server.runJobs();
  await submitAnswerForm(ask.answerUrl, { name: 'Jo' });
  expect((await deliverAnswerMails()).map((mail) => mail.subject)).toEqual([
    'Marta answered your ask about Lisbon',
    'Jo answered your ask about Lisbon',
  ]);
});

test.each([
  ['has seen it', () => asker.call('markNotificationsRead', { body: { postId: ask.id } })],
  ['turned e-mails off', () => asker.call('updateAccount', { body: { emailOnAnswers: false } })],
  ['blocked its author', (friend) => asker.call('blockUser', { params: friend })],
  ['deleted the ask', () => asker.call('deletePost', { params: ask })],
])('no e-mail about an answer goes to an asker who %s', async (_case, act) => {
  const friend = await server.createUser();
  await createAnswer(friend, ask);
  await act(friend);
  expect(await deliverAnswerMails()).toEqual([]);
});

test('a seen answer does not shorten the ten minutes of a later one', async () => {
  const seenAnswer = await createAnswer(await server.createUser(), ask);
  await asker.call('markNotificationsRead', { body: { postId: ask.id } });
  await submitAnswerForm(ask.answerUrl);
  await mailMissedAnswersJob.run(server.context, { askerId: asker.id, answerId: seenAnswer.id });
  expect(getAnswerMails()).toEqual([]);
});

test('the e-mail is sent after a mail outage', async () => {
  const outage = new ServiceUnavailableError('mail', undefined);
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(outage);
  onTestFinished(() => send.mockRestore());
  await submitAnswerForm(ask.answerUrl);
  expect(await deliverAnswerMails()).toHaveLength(1);
});

test('opening the unsubscribe link changes nothing', async () => {
  const page = await openPage(await getUnsubscribeUrl());
  expect(page.select('form[method=post] button').text()).toBe('Unsubscribe');
  expect((await asker.call('getAccount')).emailOnAnswers).toBe(true);
});

test.each([
  ['URL-encoded', new URLSearchParams()],
  ['multipart', new FormData()],
])('a %s one-click POST unsubscribes without a redirect', async (_encoding, body) => {
  body.set('List-Unsubscribe', 'One-Click');
  const response = await fetch(await getUnsubscribeUrl(), {
    method: 'POST',
    body,
    redirect: 'error',
  });
  expect(await response.text()).toContain('You’re unsubscribed');
  expect((await asker.call('getAccount')).emailOnAnswers).toBe(false);
});

test('an unknown unsubscribe link is not found', async () => {
  expect((await openPage(`${server.url}/unsubscribe/${randomUUID()}`)).status).toBe(404);
});

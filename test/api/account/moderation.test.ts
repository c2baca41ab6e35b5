import { randomUUID } from 'node:crypto';

import { socketCloseCodes } from '@wayword/contract/event';
import { beforeEach, expect, test } from 'vitest';

import { runCommand } from '../../../services/api/src/operator/commands';
import { createAnswer, createAsk, createTip } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let author;
let reporter;

beforeEach(async () => {
  [author, reporter] = await Promise.all([server.createUser(), server.createUser()]);
  await server.database.execute('DELETE FROM reports');
});

function runOperator(...commandLine) {
  return runCommand(server.context, commandLine);
}

function sendReport(subjectType, { id: subjectId }, fields = {}) {
  const body = { id: randomUUID(), subjectType, subjectId, reason: 'spam', ...fields };
  return reporter.request('createReport', { body });
}

async function getPostStatus({ id }) {
  return (await reporter.request('getPost', { params: { id } })).status;
}

test('a reported post is listed with its text and its author', async () => {
  await sendReport('post', await createTip(author, { body: 'Buy cheap watches' }));
  expect(await runOperator('reports')).toMatch(new RegExp(`@${author.handle}.*cheap watches`, 's'));
});

test('the asker can report an answer', async () => {
  const answer = await createAnswer(author, await createAsk(reporter), { body: 'Stay at home' });
  await sendReport('answer', answer);
  expect(await runOperator('reports')).toContain('Stay at home');
});

test('a repeated report is stored once', async () => {
  const id = randomUUID();
  await sendReport('user', author, { id });
  expect((await sendReport('user', author, { id })).body).toEqual({ id });
  expect(await server.database.execute('SELECT FROM reports')).toBe(1);
});

test('reporting a private post gets the same reply as reporting an unknown one', async () => {
  const { status, body } = await sendReport('post', { id: randomUUID() });
  const privateTip = await createTip(author, { visibility: 'private' });
  expect(await sendReport('post', privateTip)).toMatchObject({ status, body });
  expect(await runOperator('reports')).toBe('No open reports.');
});

test('terminal control characters in a report are escaped', async () => {
  await sendReport('user', author, { details: 'one\u001b[2Jtwo\u009b' });
  expect(await runOperator('reports')).toContain(String.raw`one\x1B[2Jtwo\x9B`);
});

test('a dismissed report leaves the list', async () => {
  const { body } = await sendReport('user', author);
  await runOperator('dismiss', body.id);
  expect(await runOperator('reports')).toBe('No open reports.');
});

test('taking a post down deletes it and resolves its reports', async () => {
  const tip = await createTip(author);
  await sendReport('post', tip);
  await runOperator('take-down-post', tip.id);
  expect(await getPostStatus(tip)).toBe(404);
  expect(await runOperator('reports')).toBe('No open reports.');
});

test('taking an answer down removes it from its ask', async () => {
  const ask = await createAsk(reporter);
  await runOperator('take-down-answer', (await createAnswer(author, ask)).id);
  expect((await reporter.call('listAnswers', { params: { id: ask.id } })).items).toEqual([]);
});

test('a suspension ends the account’s tokens and sockets', async () => {
  const socket = await server.openEvents(author);
  await runOperator('suspend', `@${author.handle.toUpperCase()}`);
  expect((await author.request('getAccount')).status).toBe(401);
  expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
});

test('a suspended account cannot sign in', async () => {
  await runOperator('suspend', author.handle);
  await expect(server.signIn(author.email)).rejects.toThrow('account_suspended');
});

test('posts are hidden only while their author is suspended', async () => {
  const tip = await createTip(author);
  await runOperator('suspend', author.handle);
  expect(await getPostStatus(tip)).toBe(404);
  await runOperator('unsuspend', author.handle);
  expect(await getPostStatus(tip)).toBe(200);
});

test.each([
  [[], 'Usage'],
  [['suspend'], 'Usage'],
  [['suspend', 'nobody'], 'No account has the handle @nobody.'],
  [['take-down-post', '42'], '42: Must be a UUID.'],
])('the command line %j is refused', async (commandLine, expectedMessage) => {
  await expect(runOperator(...commandLine)).rejects.toThrow(expectedMessage);
});

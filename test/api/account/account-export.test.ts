import { beforeAll, expect, test } from 'vitest';

import { setSuspension } from '../../../services/api/src/domain/moderation/set-suspension';
import { createPopulatedAccount } from '../../support/populated-account';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let account;
let reply;

beforeAll(async () => {
  account = await createPopulatedAccount(server);
  reply = await account.user.request('exportAccount');
});

test('the export is a file to download', () => {
  expect(reply.headers.get('content-disposition')).toBe('attachment; filename="wayword-data.json"');
});

test('the export holds the user’s posts, private ones included', () => {
  const { tip, privateAsk, privateTip, guide } = account;
  expect(reply.body.posts).toMatchObject([
    { id: tip.id, photoIds: [account.photo.id] },
    { id: privateAsk.id, body: privateAsk.body },
    { id: privateTip.id },
    { id: guide.id, sections: [{ tipId: tip.id }] },
  ]);
});

test('the export holds the user’s trips, answers, follows and photos', () => {
  expect(reply.body).toMatchObject({
    account: { email: account.user.email },
    trips: [{ items: [{ title: account.ownItem.title }] }, { items: [] }, { role: 'editor' }],
    answersGiven: [{ id: account.receivedAnswer.id }, { tips: [{ note: 'For a rainy day.' }] }],
    following: [{ handle: account.friend.handle }],
    photos: [{}, account.photo],
  });
});

test('the export holds no token and no other user’s address', () => {
  const answerToken = account.privateAsk.answerUrl.split('/').at(-1);
  for (const secret of [account.friend.email, account.ownTrip.inviteToken, answerToken]) {
    expect(JSON.stringify(reply.body)).not.toContain(secret);
  }
});

test('the export does not name a suspended follower', async () => {
  await setSuspension(server.context, account.friend.handle, true);
  const { body } = await account.user.request('exportAccount');
  expect(body).toMatchObject({ followers: [], following: [] });
});

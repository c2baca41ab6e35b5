import { expect, test } from 'vitest';

import { uploadPhoto } from '../../support/photos';
import { buildTip } from '../../support/posts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('a user cannot post before Profile setup', async () => {
  const user = await server.signIn();
  const { body } = await user.request('createPost', { body: buildTip() });
  expect(body.code).toBe('profile_incomplete');
});

test('Profile setup stores a handle without case or outer spaces', async () => {
  const user = await server.signIn();
  await user.call('updateAccount', { body: { handle: ' Mia_K ', displayName: 'Mia' } });
  expect(await user.call('getAccount')).toMatchObject({ handle: 'mia_k', profileComplete: true });
});

test('a profile without a name is named by its handle', async () => {
  const user = await server.signIn();
  const account = await user.call('updateAccount', { body: { handle: 'nameless' } });
  expect(account.displayName).toBe('nameless');
});

test('a taken handle is refused beside its field, in any letter case', async () => {
  await server.createUser({ handle: 'taken' });
  const user = await server.signIn();
  const { body } = await user.request('updateAccount', { body: { handle: 'TAKEN' } });
  expect(body).toMatchObject({ code: 'handle_taken', fields: { handle: expect.any(String) } });
});

test('an update changes only the fields that it sends', async () => {
  const user = await server.createUser({ bio: 'Walks a lot.', homeCity: 'Porto' });
  const before = await user.call('getAccount');
  const after = await user.call('updateAccount', { body: { emailOnAnswers: false } });
  expect(after).toEqual({ ...before, emailOnAnswers: false });
});

test.each([null, ' '])('the home city %j clears it', async (homeCity) => {
  const user = await server.createUser({ homeCity: 'Porto' });
  expect((await user.call('updateAccount', { body: { homeCity } })).homeCity).toBeNull();
});

test('a bio past its limit is refused with the field and the limit', async () => {
  const user = await server.createUser();
  const { body } = await user.request('updateAccount', { body: { bio: '🧳'.repeat(161) } });
  expect(body.fields).toEqual({ bio: 'Bio can be at most 160 characters.' });
});

test('another user’s photo cannot be an avatar', async () => {
  const [user, owner] = await Promise.all([server.createUser(), server.createUser()]);
  const { id } = await uploadPhoto(owner);
  const { body } = await user.request('updateAccount', { body: { avatarPhotoId: id } });
  expect(Object.keys(body.fields)).toEqual(['avatarPhotoId']);
});

test.each([
  ['removing an avatar deletes its bytes', () => null, 404],
  ['setting the same avatar again keeps its bytes', (photo) => photo.id, 200],
])('%s', async (_description, getNextPhotoId, expectedStatus) => {
  const user = await server.createUser();
  const photo = await uploadPhoto(user);
  const { avatarUrl } = await user.call('updateAccount', { body: { avatarPhotoId: photo.id } });
  await user.call('updateAccount', { body: { avatarPhotoId: getNextPhotoId(photo) } });
  await server.runJobs();
  expect((await fetch(avatarUrl)).status).toBe(expectedStatus);
});

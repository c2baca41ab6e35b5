import { randomUUID } from 'node:crypto';

import { uploadPhoto } from './photos';
import { buildSection, createAnswer, createAsk, createGuide, createTip, updatePost } from './posts';
import type { TestServer } from './test-server';
import { addItem, createTrip } from './trips';
import { generateClientAddressHeader } from './users';

/** Appears in all that belongs to the populated account alone. */
export const PERSONAL_MARKER = 'zanzibarbara';
/** Appears in all that a stranger may not read. */
export const PRIVATE_MARKER = 'confidentialissimo';

async function createPosts(user, friend) {
  const [avatar, photo] = [await uploadPhoto(user), await uploadPhoto(user)];
  await user.call('updateAccount', { body: { avatarPhotoId: avatar.id } });
  const privateFields = { body: `${PERSONAL_MARKER} ${PRIVATE_MARKER}`, visibility: 'private' };
  const tip = await createTip(user, { body: PERSONAL_MARKER, photoIds: [photo.id] });
  await updatePost(user, tip, { category: 'food' });
  const sections = [buildSection({ body: PERSONAL_MARKER, tipId: tip.id })];
  const privateAsk = await createAsk(user, privateFields);
  const friendAsk = await createAsk(friend);
  return {
    photo,
    tip,
    privateAsk,
    friendAsk,
    privateTip: await createTip(user, privateFields),
    guide: await createGuide(user, { sections }),
    friendTip: await createTip(friend),
    receivedAnswer: await createAnswer(user, privateAsk, { body: privateFields.body }),
    givenAnswer: await createAnswer(user, friendAsk),
  };
}

/** Creates a user with a row in every table, and a friend whose data refers to that user's. */
export async function createPopulatedAccount(server: TestServer) {
  const user = await server.createUser({
    email: `${PERSONAL_MARKER}.${PRIVATE_MARKER}@example.test`,
    handle: PERSONAL_MARKER,
    displayName: PERSONAL_MARKER,
    bio: PERSONAL_MARKER,
  });
  const [friend, blockedUser] = [await server.createUser(), await server.createUser()];
  await user.call('followUser', { params: { id: friend.id } });
  await friend.call('followUser', { params: { id: user.id } });
  await user.call('blockUser', { params: { id: blockedUser.id } });
  const posts = await createPosts(user, friend);

  const ownTrip = await createTrip(user, { title: `${PERSONAL_MARKER} ${PRIVATE_MARKER}` });
  const ownItem = await addItem(user, ownTrip, { sourceType: 'note', title: PRIVATE_MARKER });
  await friend.call('joinTrip', { params: ownTrip });
  const plannedTrip = await createTrip(user, { title: PERSONAL_MARKER });
  await user.call('inviteFollower', { params: { id: plannedTrip.id, userId: friend.id } });

  const friendTrip = await createTrip(friend);
  await user.call('joinTrip', { params: friendTrip });
  await addItem(user, friendTrip, { sourceType: 'post', sourceId: posts.friendTip.id });
  await addItem(friend, friendTrip, { sourceType: 'post', sourceId: posts.tip.id });

  for (const [reporter, subject] of [
    [user, friend],
    [friend, user],
  ]) {
    const report = { subjectType: 'user', subjectId: subject.id, details: PERSONAL_MARKER };
    await reporter.call('createReport', { body: { id: randomUUID(), reason: 'spam', ...report } });
  }
  await server.anonymous.call('requestCode', {
    body: { email: user.email },
    headers: generateClientAddressHeader(),
  });
  await server.database.execute(
    `INSERT INTO social_identities VALUES ('https://id.example', $1, $2)`,
    [PERSONAL_MARKER, user.id],
  );
  return { user, friend, ...posts, ownTrip, ownItem, friendTrip };
}

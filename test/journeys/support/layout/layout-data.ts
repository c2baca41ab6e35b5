import { textLimits } from '@wayword/contract/limits';

import { withConnection } from '../../../../services/api/src/postgres/connection';
import { uploadPhoto } from '../../../support/photos';
import {
  buildAnswerTip,
  buildSection,
  createAnswer,
  createAsk,
  createGuide,
  createTip,
  updatePost,
} from '../../../support/posts';
import { addItem, createTrip, joinTrip } from '../../../support/trips';
import type { TestUser } from '../../../support/users';
import type { JourneyServer } from '../journey-server';

export type LayoutData = Awaited<ReturnType<typeof createLayoutData>>;
type Texts = Record<keyof typeof textLimits, string>;

function buildLongestTexts(sampleText: string) {
  const entries = Object.entries(textLimits);
  return Object.fromEntries(
    entries.map(([field, limit]) => [field, ''.padEnd(limit, sampleText).trim()]),
  ) as Texts;
}

async function createPosts(author: TestUser, responder: TestUser, texts: Texts) {
  const fields = { city: texts.city, country: 'GS', budgetBand: 4 };
  const photos = await Promise.all([uploadPhoto(author), uploadPhoto(author)]);
  const tipFields = { ...fields, placeName: texts.placeName, body: texts.postBody };
  const tip = await createTip(author, {
    ...tipFields,
    lat: -54.28,
    lng: -36.51,
    photoIds: photos.map((photo) => photo.id),
  });
  await createTip(author, { ...tipFields, category: 'shopping' });

  const sections = [buildSection({ heading: texts.title, body: texts.sectionBody, tipId: tip.id })];
  const guide = await createGuide(author, { ...fields, title: texts.title, sections });

  const ask = await createAsk(author, { ...fields, body: texts.question });
  const tips = [buildAnswerTip({ placeName: texts.placeName, note: texts.answerTipNote })];
  await createAnswer(responder, ask, { body: texts.answerBody, tips });
  return { tip, guide, ask };
}

async function findUnsubscribeToken(server: JourneyServer, user: TestUser) {
  const { rows } = await withConnection(server.services.databaseUrl, (client) =>
    client.query('SELECT unsubscribe_token FROM users WHERE id = $1', [user.id]),
  );
  return rows[0].unsubscribe_token as string;
}

/** Creates content for every screen. Each text repeats `sampleText` up to its field's limit. */
export async function createLayoutData(server: JourneyServer, sampleText: string) {
  const texts = buildLongestTexts(sampleText);
  const profile = { displayName: texts.personName, bio: texts.bio, homeCity: texts.city };
  const [user, friend, blockedUser] = await Promise.all(
    Array.from({ length: 3 }, () => server.createUser(profile)),
  );
  await user.call('followUser', { params: friend });
  await friend.call('followUser', { params: user });
  await user.call('blockUser', { params: blockedUser });

  const closedAsk = await createAsk(friend, { visibility: 'private' });
  await updatePost(friend, closedAsk, { closed: true });
  const ownPosts = await createPosts(user, friend, texts);
  const friendPosts = await createPosts(friend, user, texts);

  const tripFields = { title: texts.title, destination: texts.city };
  const trip = await createTrip(user, tripFields);
  await joinTrip(friend, trip);
  await addItem(user, trip, { sourceType: 'post', sourceId: friendPosts.tip.id, day: 1 });
  await addItem(friend, trip, { title: texts.title, note: texts.itemNote });
  await createTrip(user, { ...tripFields, startDate: '2021-12-28', endDate: '2022-01-03' });
  const friendTrip = await createTrip(friend, { ...tripFields, destination: texts.destination });
  await friend.call('inviteFollower', { params: { id: friendTrip.id, userId: user.id } });

  const unsubscribeToken = await findUnsubscribeToken(server, user);
  return {
    texts,
    user,
    friend,
    ownPosts,
    friendPosts,
    closedAsk,
    trip,
    friendTrip,
    unsubscribeToken,
  };
}

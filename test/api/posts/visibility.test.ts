import { endpoints } from '@wayword/contract/endpoints/all';
import { beforeAll, describe, expect, test } from 'vitest';

import { openPage } from '../../support/pages';
import {
  buildSection,
  createAnswer,
  createAsk,
  createGuide,
  createTip,
  updatePost,
} from '../../support/posts';
import { saveToNewTrip } from '../../support/saves';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const users = {};
const tips = {};
let guide;
let publicAsk;
let privateAsk;
let answeredAsk;
let sharedTrip;
let ownTrip;

/** Each piece of the author's content has a marker word, which the tests look for in replies. */
const markers = {
  publicTip: 'alpaca',
  privateTip: 'bandicoot',
  draftTip: 'capybara',
  deletedTip: 'dormouse',
  privateAsk: 'echidna',
  answer: 'flamingo',
  name: 'gazelle',
  email: 'hedgehog',
  travelDays: '2091-05-03',
  answerLink: '/a/',
};

async function createPosts(author) {
  for (const name of ['publicTip', 'privateTip', 'draftTip', 'deletedTip']) {
    tips[name] = await createTip(author, { body: `See the ${markers[name]}`, city: markers[name] });
  }
  const sections = Object.values(tips).map((tip) => buildSection({ tipId: tip.id }));
  guide = await createGuide(author, { sections });
  publicAsk = await createAsk(author, { travelFrom: markers.travelDays });
  privateAsk = await createAsk(author, {
    visibility: 'private',
    body: `Is there an ${markers.privateAsk}?`,
  });
  await createAnswer(author, privateAsk, { body: markers.privateAsk });
  answeredAsk = await createAsk(await server.createUser());
  await createAnswer(author, answeredAsk, { body: markers.answer });
}

/** Everything starts public and connected, and is hidden only after it has been saved and linked. */
beforeAll(async () => {
  users.author = await server.createUser({
    displayName: markers.name,
    email: `${markers.email}@example.test`,
  });
  users.stranger = await server.createUser();
  users.blocked = await server.createUser();
  users.blocker = await server.createUser();
  const { author, stranger, blocked, blocker } = users;

  await createPosts(author);
  ownTrip = (await saveToNewTrip(author, 'post', [tips.privateTip])).trip;
  sharedTrip = (await saveToNewTrip(stranger, 'post', [...Object.values(tips), guide])).trip;
  for (const user of [author, blocked, blocker])
    await user.call('joinTrip', { params: sharedTrip });
  for (const user of [stranger, blocked, blocker]) {
    await user.call('followUser', { params: author });
    await author.call('followUser', { params: user });
  }

  await updatePost(author, tips.privateTip, { visibility: 'private' });
  await updatePost(author, tips.draftTip, { status: 'draft' });
  await author.call('deletePost', { params: tips.deletedTip });
  await author.call('blockUser', { params: blocked });
  await blocker.call('blockUser', { params: author });
});

/** The status of a refusal, or else the names of the markers in the reply, separated by spaces. */
function summarizeReply({ status, body }) {
  if (status !== 200) return status;
  const text = JSON.stringify(body);
  return Object.keys(markers)
    .filter((name) => text.includes(markers[name]))
    .join(' ');
}

const ownTips = 'publicTip privateTip draftTip name';
const ownPosts = 'publicTip privateTip draftTip privateAsk name travelDays answerLink';
const publicTip = 'publicTip name';
const noInput = () => ({});
const buildLinkInput = (ask) => ({ params: { token: ask.answerUrl.split('/').pop() } });

// Operation, input, and the reply's summary for the author, a stranger and either side of a block.
const routeCases = [
  ['getPost', () => ({ params: tips.publicTip }), publicTip, publicTip, 404],
  ['getPost', () => ({ params: tips.privateTip }), 'privateTip name', 404, 404],
  ['getPost', () => ({ params: tips.draftTip }), 'draftTip name', 404, 404],
  ['getPost', () => ({ params: tips.deletedTip }), 404, 404, 404],
  ['getPost', () => ({ params: guide }), ownTips, publicTip, 404],
  ['getPost', () => ({ params: publicAsk }), 'name travelDays answerLink', 'name', 404],
  ['getPost', () => ({ params: privateAsk }), 'privateAsk name answerLink', 404, 404],
  ['resolveAnswerLink', () => buildLinkInput(publicAsk), '', '', 404],
  ['resolveAnswerLink', () => buildLinkInput(privateAsk), '', 404, 404],
  ['listAnswers', () => ({ params: privateAsk }), 'privateAsk name', 404, 404],
  ['listAnswers', () => ({ params: publicAsk }), '', '', 404],
  ['listAnswers', () => ({ params: answeredAsk }), 'answer name', 'answer name', ''],
  ['getFeed', () => ({ query: { tab: 'following' } }), '', publicTip, ''],
  [
    'getFeed',
    () => ({ query: { tab: 'discover' } }),
    `${publicTip} travelDays answerLink`,
    publicTip,
    '',
  ],
  ['listFollowedCityTips', () => ({ query: { city: markers.publicTip } }), '', publicTip, ''],
  ['listFollowedCityTips', () => ({ query: { city: markers.privateTip } }), '', '', ''],
  ['search', () => ({ query: { q: 'see' } }), publicTip, publicTip, ''],
  ['search', () => ({ query: { q: markers.name } }), publicTip, publicTip, ''],
  ['search', () => ({ query: { q: 'alpaka' } }), publicTip, publicTip, ''],
  ['search', () => ({ query: { q: 'bandikoot' } }), '', '', ''],
  ['search', () => ({ query: { place: 'alpac' } }), publicTip, publicTip, ''],
  ['listCities', noInput, 'publicTip', 'publicTip', ''],
  ['getUser', () => ({ params: users.author }), 'name', 'name', 404],
  ['listUserPosts', () => ({ params: users.author }), ownPosts, publicTip, 404],
  ['listFollowers', () => ({ params: users.author }), '', '', 404],
  ['listFollowers', () => ({ params: users.stranger }), 'name', 'name', ''],
  ['listFollowing', () => ({ params: users.author }), '', '', 404],
  ['listFollowing', () => ({ params: users.stranger }), 'name', 'name', ''],
  ['listSuggestedPeople', noInput, '', '', ''],
  ['listNotifications', noInput, '', 'name', ''],
  ['listPoints', noInput, '', 'name', ''],
  ['getAccount', noInput, 'name email', '', ''],
  ['listTrips', noInput, '', '', ''],
  ['getTrip', () => ({ params: ownTrip }), 'privateTip name', 404, 404],
  ['getTrip', () => ({ params: sharedTrip }), ownTips, publicTip, ''],
  ['listTripPosts', () => ({ params: ownTrip }), 'privateTip name', 404, 404],
  ['listTripPosts', () => ({ params: sharedTrip }), ownTips, publicTip, ''],
  [
    'exportTrip',
    () => ({ params: ownTrip, query: { format: 'kml' } }),
    'privateTip name',
    404,
    404,
  ],
  ['exportTrip', () => ({ params: sharedTrip, query: { format: 'kml' } }), ownTips, publicTip, ''],
  ['previewInvite', () => ({ params: ownTrip }), 'name', 'name', 404],
];

describe.each(routeCases)(
  '%s (case %#)',
  (operation, getInput, forAuthor, forStranger, acrossBlock) => {
    test.each([
      ['author', forAuthor],
      ['stranger', forStranger],
      ['blocked', acrossBlock],
      ['blocker', acrossBlock],
      ['signed out', 401],
    ])('as %s yields %j', async (role, expected) => {
      const reply = await (users[role] ?? server.anonymous).request(operation, getInput());
      expect(summarizeReply(reply)).toBe(expected);
    });
  },
);

test('every reading route is covered', () => {
  const covered = [
    ...routeCases.map(([operation]) => operation),
    'exportAccount',
    'listBlockedUsers',
  ];
  const readingOperations = Object.keys(endpoints).filter(
    (operation) =>
      endpoints[operation].method === 'GET' && endpoints[operation].access !== 'public',
  );
  expect(new Set(covered)).toEqual(new Set(readingOperations));
});

test.each(['stranger', 'blocked', 'blocker'])(
  'the %s’s data download has none of the author’s content',
  async (role) => {
    expect(['', 'name']).toContain(summarizeReply(await users[role].request('exportAccount')));
  },
);

test('only the blocker sees a block', async () => {
  expect(summarizeReply(await users.blocker.request('listBlockedUsers'))).toBe('name');
  expect(summarizeReply(await users.blocked.request('listBlockedUsers'))).toBe('');
});

test.each([
  ['stranger', 1],
  ['blocked', 0],
  ['blocker', 0],
])('the answer count for the %s is %i', async (role, answerCount) => {
  expect(await users[role].call('getPost', { params: answeredAsk })).toMatchObject({ answerCount });
});

test.each([
  ['a public tip', () => tips.publicTip, publicTip],
  ['a private tip', () => tips.privateTip, 404],
  ['a draft', () => tips.draftTip, 404],
  ['a deleted tip', () => tips.deletedTip, 404],
  ['a public ask', () => publicAsk, 'name'],
  ['a private ask', () => privateAsk, 404],
])('the public page of %s', async (_name, getPost, expected) => {
  const { status, html } = await openPage(`${server.url}/p/${getPost().id}`);
  expect(summarizeReply({ status, body: html })).toBe(expected);
});

test('the public page of a guide links only to its public tips', async () => {
  const { select } = await openPage(`${server.url}/p/${guide.id}`);
  expect(
    select('a[href^="/p/"]')
      .toArray()
      .map((link) => link.attribs.href),
  ).toEqual([`/p/${tips.publicTip.id}`]);
});

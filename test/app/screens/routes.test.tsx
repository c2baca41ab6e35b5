import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { advanceTime, renderApp, ROUTE_DIRECTORY } from '../../support/native/render-app';
import { createAnswer, createAsk, createGuide, createTip } from '../../support/posts';
import { addItem, createSharedTrip, createTrip } from '../../support/trips';

async function createSampleData() {
  const server = createMemoryServer();
  const user = await server.createUser({ displayName: 'Sam Lee' });
  const friend = await server.createUser({ displayName: 'Marta Sousa' });
  await user.call('followUser', { params: { id: friend.id } });
  await friend.call('followUser', { params: { id: user.id } });
  await createTip(friend, { placeName: 'Senhora do Monte' });
  const tip = await createTip(user, { lat: 38.7, lng: -9.1, budgetBand: 2 });
  const guide = await createGuide(user);
  const ask = await createAsk(user);
  await createAnswer(friend, ask);
  const trip = await createSharedTrip(user, friend);
  await addItem(user, trip, { title: 'Ferry', day: 1, lat: 38.7, lng: -9.1 });
  const { inviteToken } = await createTrip(friend);
  return { server, user, friend, tip, guide, ask, trip, inviteToken };
}

type SampleData = Awaited<ReturnType<typeof createSampleData>>;
type RouteCase = [route: string, expectedText: string, getParameter?: (data: SampleData) => string];

/** `expectedText` appears only once the screen has its data. */
const routeCases: RouteCase[] = [
  ['(tabs)/index', 'Senhora do Monte'],
  ['(tabs)/profile', 'Cais das Ostras'],
  ['(tabs)/search?place=Lisbon', 'Senhora do Monte'],
  ['(tabs)/trips', 'Upcoming'],
  ['+not-found', 'Address unknown'],
  ['answer-link/[token]', 'Read and answer', () => 'A'.repeat(22)],
  ['asks/[id]/answer', 'Send answer', ({ ask }) => ask.id],
  ['asks/[id]/contacts', 'Share the link', ({ ask }) => ask.id],
  ['asks/new', 'Ask and share the link'],
  ['code?email=sam%40example.test', 'Check your inbox'],
  ['edit-profile', 'Edit profile'],
  ['guides/[id]/edit', 'Edit guide', ({ guide }) => guide.id],
  ['guides/new', 'Write a guide'],
  ['join/[token]', 'Join trip', ({ inviteToken }) => inviteToken],
  ['notifications', 'answered your ask'],
  ['paste-message', 'Find the tips'],
  ['pending-changes', 'Everything is synced'],
  ['points', 'Earned by sharing'],
  ['posts/[id]', 'Cais das Ostras', ({ tip }) => tip.id],
  ['posts/[id]', 'Start at the top.', ({ guide }) => guide.id],
  ['posts/[id]', 'The tile museum', ({ ask }) => ask.id],
  ['profile-setup', 'Set up your profile'],
  ['save', 'Save to Lisbon'],
  ['settings/blocked', 'Nobody is blocked'],
  ['settings/delete-account', 'Shared with Marta Sousa'],
  ['settings/index', 'Sign out everywhere'],
  ['tips/[id]/edit', 'Edit tip', ({ tip }) => tip.id],
  ['tips/new', 'Publish tip'],
  ['trips/[id]/edit', 'Edit trip', ({ trip }) => trip.id],
  ['trips/[id]/import', 'Choose a file', ({ trip }) => trip.id],
  ['trips/[id]/index', 'Ferry', ({ trip }) => trip.id],
  ['trips/[id]/members', 'Marta Sousa', ({ trip }) => trip.id],
  ['trips/new', 'Create trip'],
  ['users/[id]/followers', 'Sam Lee', ({ friend }) => friend.id],
  ['users/[id]/following', 'Sam Lee', ({ friend }) => friend.id],
  ['users/[id]/index', 'Senhora do Monte', ({ friend }) => friend.id],
  ['welcome', 'Send me a code'],
];

async function getSignedInUser(route: string, { server, user }: SampleData) {
  if (/^(welcome|code|answer-link)/.test(route)) return null;
  return route === 'profile-setup' ? server.signIn() : user;
}

function buildUrl(route: string, parameter = '') {
  return `/${route}`.replace(/\/\(tabs\)|\/index$/g, '').replace(/\[\w+\]/, parameter) || '/';
}

/** A phone throws on these, while a browser and the test renderer accept them. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && !/Text/.test(type),
  ).flatMap((view) => view.children.filter((child) => typeof child === 'string'));
}

afterEach(() => jest.clearAllMocks());

test('every route file has a case', () => {
  const routeNames = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/_layout|\+native-intent/.test(path))
    .map((path) => path.replaceAll(sep, '/').replace(/\.tsx?$/, ''));

  expect(new Set(routeCases.map(([route]) => route.split('?')[0]))).toEqual(new Set(routeNames));
});

for (const [route, expectedText, getParameter] of routeCases) {
  test(`${route} shows "${expectedText}" and logs no error`, async () => {
    const logError = jest.spyOn(console, 'error');
    const logWarning = jest.spyOn(console, 'warn');
    const data = await createSampleData();
    const user = await getSignedInUser(route, data);

    await renderApp(buildUrl(route, getParameter?.(data)), { server: data.server, user });
    await advanceTime(1000);

    expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
    expect(listStringsOutsideText()).toEqual([]);
    expect(logError).not.toHaveBeenCalled();
    expect(logWarning).not.toHaveBeenCalled();
  });
}

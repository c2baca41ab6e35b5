import { screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton } from '../../support/native/interactions';
import { renderApp } from '../../support/native/render-app';
import { createSharedTrip, getTrip } from '../../support/trips';

let server, owner, editor, trip;

beforeEach(async () => {
  server = createMemoryServer();
  owner = await server.createUser();
  editor = await server.createUser({ displayName: 'Tom' });
  trip = await createSharedTrip(owner, editor);
});

function renderMembers(user) {
  return renderApp(`/trips/${trip.id}/members`, { server, user });
}

test('the owner removes a member', async () => {
  await renderMembers(owner);
  await pressButton('Remove Tom');
  await pressButton('Remove');
  expect(screen.getByText('1 member')).toBeOnTheScreen();
});

test('the owner deletes the trip for every member', async () => {
  await renderMembers(owner);
  await pressButton('Delete trip');
  await pressButton('Delete trip');
  expect((await editor.call('listTrips')).items).toEqual([]);
});

test('an editor leaves the trip', async () => {
  await renderMembers(editor);
  await pressButton('Leave trip');
  await pressButton('Leave trip');
  expect(screen.getByText('Where to next?')).toBeOnTheScreen();
  expect((await getTrip(owner, trip)).members).toMatchObject([{ userId: owner.id }]);
});

test('an editor can neither remove a member nor reset the link', async () => {
  await renderMembers(editor);
  await screen.findByText('2 members');
  expect(screen.queryByText('Remove')).toBeNull();
  await pressButton('Invite by link');
  expect(screen.queryByText('Reset link')).toBeNull();
});

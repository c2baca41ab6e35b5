import { act, screen } from 'expo-router/testing-library';

import { createMemoryServer } from '../../support/memory-server/memory-server';
import { pressButton, pressText, waitForTransitions } from '../../support/native/interactions';
import { renderApp } from '../../support/native/render-app';
import { addItem, createSharedTrip, getTrip } from '../../support/trips';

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

test('a member invites a follower', async () => {
  const follower = await server.createUser({ displayName: 'Marta' });
  await follower.call('followUser', { params: { id: editor.id } });
  await renderMembers(editor);

  await pressButton('Invite a follower');
  await pressButton('Invite Marta');

  expect(screen.getByText('Invited')).toBeOnTheScreen();
  expect((await follower.call('listNotifications')).items).toMatchObject([
    { type: 'trip.invited' },
  ]);
});

test('the owner resets the invite link', async () => {
  await renderMembers(owner);

  await pressButton('Invite by link');
  await pressButton('Reset link');
  await pressButton('Reset link');

  const { inviteUrl } = await getTrip(owner, trip);
  expect(inviteUrl).not.toBe(trip.inviteUrl);
  expect(screen.getByText(inviteUrl)).toBeOnTheScreen();
});

test('an open trip closes when its member is removed', async () => {
  await addItem(owner, trip, { title: 'Ferry' });
  await renderApp(`/trips/${trip.id}`, { server, user: editor });
  await pressText('Ferry');

  await act(() => owner.call('removeMember', { params: { id: trip.id, userId: editor.id } }));
  await waitForTransitions();

  expect(screen.getByText('This trip isn’t here')).toBeOnTheScreen();
  expect(screen.queryByText('Ferry', { includeHiddenElements: true })).toBeNull();
});

test('an invitation to a deleted trip disappears when accepting it fails', async () => {
  const follower = await server.createUser();
  await follower.call('followUser', { params: { id: owner.id } });
  await owner.call('inviteFollower', { params: { id: trip.id, userId: follower.id } });
  const { device } = await renderApp('/trips', { server, user: follower });
  await waitForTransitions();
  device.faults.inject('acceptInvitation', { type: 'refuse', code: 'not_found' });
  server.setHandler('listNotifications', () => ({ items: [], nextCursor: null, unreadCount: 0 }));

  await pressButton('Accept');

  expect(screen.queryByText('Accept')).toBeNull();
});

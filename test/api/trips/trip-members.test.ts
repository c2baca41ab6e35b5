import { beforeEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../support/test-server';
import { addItem, createSharedTrip, getTrip, joinTrip, listItems } from '../../support/trips';

const server = setUpTestServer();
let owner, editor, guest, trip;

beforeEach(async () => {
  [owner, editor, guest] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  trip = await createSharedTrip(owner, editor);
});

function requestJoin(user) {
  return user.request('joinTrip', { params: trip });
}

function requestRemoval(user, member) {
  return user.request('removeMember', { params: { id: trip.id, userId: member.id } });
}

describe('the invite link', () => {
  test('says whose trip it is without giving its id', async () => {
    expect(await guest.call('previewInvite', { params: trip })).toMatchObject({
      title: 'Lisbon',
      ownerName: owner.displayName,
      memberCount: 2,
      tripId: null,
    });
  });

  test('makes its holder an editor, and changes no member’s role', async () => {
    await Promise.all([joinTrip(guest, trip), joinTrip(guest, trip), joinTrip(owner, trip)]);
    expect((await getTrip(guest, trip)).members).toMatchObject([
      { userId: owner.id, role: 'owner' },
      { userId: editor.id, role: 'editor' },
      { userId: guest.id, role: 'editor' },
    ]);
  });

  test('stops working when the owner resets it', async () => {
    await owner.call('resetInviteToken', { params: trip });
    expect((await requestJoin(guest)).status).toBe(404);
  });

  test('cannot be reset by an editor', async () => {
    expect((await editor.request('resetInviteToken', { params: trip })).status).toBe(403);
  });

  test.each([
    ['the owner', () => owner.call('blockUser', { params: guest })],
    ['its holder', () => guest.call('blockUser', { params: owner })],
  ])('admits nobody across a block by %s', async (_blocker, block) => {
    await block();
    expect((await requestJoin(guest)).status).toBe(404);
  });

  test('admits exactly one of two people to a trip with 49 members', async () => {
    await server.database.execute(
      `WITH member AS (
         INSERT INTO users (id, handle, display_name)
         SELECT gen_random_uuid(), 'member_' || index, 'Member' FROM generate_series(1, 47) index
         RETURNING id
       )
       INSERT INTO trip_members (trip_id, user_id, role) SELECT $1, id, 'editor' FROM member`,
      [trip.id],
    );
    const replies = await Promise.all([guest, await server.createUser()].map(requestJoin));
    expect(replies.flatMap((reply) => reply.body.message ?? [])).toEqual([
      'A trip can have at most 50 members.',
    ]);
  });
});

describe('removing and leaving', () => {
  test('a removed member cannot read the trip or rejoin with the old link', async () => {
    await requestRemoval(owner, editor);
    expect((await editor.request('getTrip', { params: trip })).status).toBe(404);
    expect((await requestJoin(editor)).status).toBe(404);
  });

  test('a removed member’s items stay', async () => {
    const item = await addItem(editor, trip);
    await requestRemoval(owner, editor);
    expect(await listItems(owner, trip)).toEqual([item]);
  });

  test('a replayed removal succeeds and keeps the new link', async () => {
    await requestRemoval(owner, editor);
    const { inviteToken } = await getTrip(owner, trip);
    expect((await requestRemoval(owner, editor)).status).toBe(204);
    expect((await getTrip(owner, trip)).inviteToken).toBe(inviteToken);
  });

  test('an editor cannot remove a member', async () => {
    await joinTrip(guest, trip);
    expect((await requestRemoval(editor, guest)).status).toBe(403);
  });

  test('an editor can leave, and the link stays the same', async () => {
    await requestRemoval(editor, editor);
    expect(await getTrip(owner, trip)).toMatchObject({
      members: [{ userId: owner.id }],
      inviteToken: trip.inviteToken,
    });
  });

  test('leaving again succeeds', async () => {
    await requestRemoval(editor, editor);
    expect((await requestRemoval(editor, editor)).status).toBe(204);
  });

  test('the owner cannot leave', async () => {
    expect((await requestRemoval(owner, owner)).status).toBe(403);
  });
});

test('a block between members hides the profile and keeps the plan whole', async () => {
  const item = await addItem(editor, trip);
  await editor.call('blockUser', { params: owner });
  const { members, items } = await getTrip(owner, trip);
  expect(members[1]).toEqual({ userId: editor.id, role: 'editor', user: null });
  expect(items).toEqual([item]);
});

describe('an in-app invitation', () => {
  function requestInvitation(member) {
    return member.request('inviteFollower', { params: { id: trip.id, userId: guest.id } });
  }

  function requestAcceptance() {
    return guest.request('acceptInvitation', { params: trip });
  }

  beforeEach(async () => {
    await guest.call('followUser', { params: editor });
  });

  test('goes only to the member’s own followers', async () => {
    expect((await requestInvitation(owner)).status).toBe(403);
  });

  test('is not sent across a block with the owner', async () => {
    await owner.call('blockUser', { params: guest });
    expect((await requestInvitation(editor)).status).toBe(403);
  });

  test('is listed in the trip but opens nothing until it is accepted', async () => {
    await requestInvitation(editor);
    expect((await getTrip(owner, trip)).invitedUserIds).toEqual([guest.id]);
    expect((await guest.request('getTrip', { params: trip })).status).toBe(404);
  });

  test('sends the follower trip.invited', async () => {
    const socket = await server.openEvents(guest);
    await requestInvitation(editor);
    expect(await socket.waitForEvent('trip.invited')).toMatchObject({ tripId: trip.id });
  });

  test('makes one notification however often it is sent', async () => {
    await requestInvitation(editor);
    await requestInvitation(editor);
    await guest.call('declineInvitation', { params: trip });
    await requestInvitation(editor);
    expect((await guest.call('listNotifications')).items).toMatchObject([
      { type: 'trip.invited', tripId: trip.id, invitationPending: true },
    ]);
  });

  test('makes an editor when it is accepted, also on a replay', async () => {
    await requestInvitation(editor);
    await requestAcceptance();
    const { body } = await requestAcceptance();
    expect(body).toMatchObject({
      invitedUserIds: [],
      members: [{}, {}, { userId: guest.id, role: 'editor' }],
    });
  });

  test('leaves the notifications of a follower whom the owner blocks', async () => {
    await requestInvitation(editor);
    await owner.call('blockUser', { params: guest });
    expect(await guest.call('listNotifications')).toMatchObject({ items: [], unreadCount: 0 });
  });

  test('can be sent by another member after the follower blocks its sender', async () => {
    await guest.call('followUser', { params: owner });
    await requestInvitation(editor);
    await guest.call('blockUser', { params: editor });
    await requestInvitation(owner);
    expect((await guest.call('listNotifications')).items).toMatchObject([
      { actor: { id: owner.id }, invitationPending: true },
    ]);
  });

  test.each([
    ['it is declined', () => guest.call('declineInvitation', { params: trip })],
    ['the owner withdraws it', () => requestRemoval(owner, guest)],
    ['its sender is removed', () => requestRemoval(owner, editor)],
    ['the owner blocks the follower', () => owner.call('blockUser', { params: guest })],
  ])('cannot be accepted after %s', async (_change, voidInvitation) => {
    await requestInvitation(editor);
    await voidInvitation();
    expect((await requestAcceptance()).status).toBe(404);
  });
});

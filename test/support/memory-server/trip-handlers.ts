import { clampItemDay } from '@wayword/contract/trip';

import { findVisiblePost } from './post-handlers';
import {
  buildPage,
  generateToken,
  getUserSummary,
  notifyUser,
  RequestError,
  type HandlerInput,
  type Handlers,
  type StoredTrip,
} from './state';
import { buildTripView, requireTrip } from './trip-views';

function requireOwnTrip(input: HandlerInput) {
  const trip = requireTrip(input);
  if (trip.ownerId !== input.userId) throw new RequestError('forbidden');
  return trip;
}

function requireInvitedTrip({ state, params }: HandlerInput) {
  const trip = [...state.trips.values()].find((entry) => entry.inviteToken === params.inviteToken);
  if (!trip) throw new RequestError('not_found');
  return trip;
}

function publishTripChange(input: HandlerInput, trip: StoredTrip) {
  input.state.realtime.emit(trip.memberIds, { type: 'trip.changed', tripId: trip.id });
  return buildTripView(input, trip);
}

function addMember(input: HandlerInput, trip: StoredTrip) {
  trip.memberIds.add(input.userId);
  trip.invitedUserIds.delete(input.userId);
  return publishTripChange(input, trip);
}

export const tripHandlers: Handlers = {
  listTrips({ state, userId, query }) {
    const trips = [...state.trips.values()].filter((trip) => trip.memberIds.has(userId));
    return buildPage(trips.reverse(), query.cursor);
  },
  createTrip(input) {
    const { state, userId, body } = input;
    if (state.deletedIds.has(body.id)) throw new RequestError('not_found');
    const trip = state.trips.get(body.id) ?? {
      ...{ country: null, startDate: null, endDate: null, bucketList: false, ...body },
      ownerId: userId,
      createdAt: state.getInstant(),
      inviteToken: generateToken(),
      memberIds: new Set([userId]),
      invitedUserIds: new Set(),
      items: new Map(),
    };
    state.trips.set(trip.id, trip);
    return publishTripChange(input, trip);
  },
  getTrip: (input) => buildTripView(input, requireTrip(input)),
  updateTrip(input) {
    const trip: StoredTrip = Object.assign(requireTrip(input), input.body);
    for (const item of trip.items.values()) item.day = clampItemDay(item.day, trip);
    return publishTripChange(input, trip);
  },
  deleteTrip(input) {
    const { state, params } = input;
    if (state.deletedIds.has(params.id)) return;
    const trip = requireOwnTrip(input);
    state.trips.delete(trip.id);
    state.deletedIds.add(trip.id);
    state.realtime.emit(trip.memberIds, { type: 'trip.removed', tripId: trip.id });
  },
  listTripPosts(input) {
    const { items } = buildTripView(input, requireTrip(input));
    const postIds = new Set(items.flatMap((item) => item.source?.postId ?? []));
    const posts = [...postIds].map((id) => findVisiblePost(input.state, input.userId, id));
    return buildPage(posts, input.query.cursor);
  },

  previewInvite(input) {
    const trip = requireInvitedTrip(input);
    const ownerName = getUserSummary(input.state, trip.ownerId).displayName;
    const tripId = trip.memberIds.has(input.userId) ? trip.id : null;
    return { ...trip, ownerName, memberCount: trip.memberIds.size, tripId };
  },
  joinTrip: (input) => addMember(input, requireInvitedTrip(input)),
  resetInviteToken(input) {
    const trip = requireOwnTrip(input);
    trip.inviteToken = generateToken();
    return publishTripChange(input, trip);
  },
  removeMember(input) {
    const { state, userId, params } = input;
    const isLeaving = params.userId === userId;
    const trip = isLeaving ? requireTrip(input) : requireOwnTrip(input);
    if (params.userId === trip.ownerId) throw new RequestError('forbidden');
    trip.memberIds.delete(params.userId);
    if (!isLeaving) trip.inviteToken = generateToken();
    state.realtime.emit([params.userId], { type: 'trip.removed', tripId: trip.id });
    publishTripChange(input, trip);
  },
  inviteFollower(input) {
    const { state, userId, params } = input;
    const trip = requireTrip(input);
    trip.invitedUserIds.add(params.userId);
    const fields = { actor: getUserSummary(state, userId), subjectName: trip.title };
    notifyUser(state, params.userId, { type: 'trip.invited', tripId: trip.id }, fields);
  },
  acceptInvitation(input) {
    const trip = input.state.trips.get(input.params.id);
    return addMember(input, trip?.invitedUserIds.has(input.userId) ? trip : requireTrip(input));
  },
  declineInvitation: ({ state, userId, params }) =>
    state.trips.get(params.id)?.invitedUserIds.delete(userId),
};

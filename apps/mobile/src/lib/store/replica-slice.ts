import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { PostDetail } from '@wayword/contract/post';
import type { Trip } from '@wayword/contract/trip';

import { accountSwitched } from '../session/session-slice';
import { applyTripChange, type TripsById } from '../trips/apply-trip-change';
import type { Confirmation, SocialChange, TripChange } from './server-change';

const MAX_SOCIAL_CONFIRMATIONS = 100;

/** A reply, with the replica's `sequence` at the time its request started. */
export type Snapshot<Value> = { value: Value; sequence: number };

/** The last known server state of everything that must be readable offline. */
export type ReplicaState = {
  accountId: string | null;
  trips: TripsById;
  hasLoadedTrips: boolean;
  savedPostsByTripId: Record<string, Snapshot<PostDetail[]>>;
  /** The user's latest confirmed writes. They apply to each snapshot with a lower `sequence`. */
  socialConfirmations: Confirmation<SocialChange>[];
  /** The `sequence` of the last confirmation applied. */
  sequence: number;
};

/** `opId` names the op that leaves the outbox in the same update. */
export const changeConfirmed = createAction<Confirmation & { opId?: string }>(
  'replica/changeConfirmed',
);
export const tripFetched = createAction<{ tripId: string; trip: Trip | null }>(
  'replica/tripFetched',
);
export const allTripsFetched = createAction('replica/allTripsFetched');
export const savedPostsFetched = createAction<{ tripId: string; posts: Snapshot<PostDetail[]> }>(
  'replica/savedPostsFetched',
);

function createEmptyReplica(accountId: string | null): ReplicaState {
  return {
    accountId,
    trips: {},
    hasLoadedTrips: false,
    savedPostsByTripId: {},
    socialConfirmations: [],
    sequence: 0,
  };
}

function storeTripChange(state: ReplicaState, change: TripChange): ReplicaState {
  const trips = applyTripChange(state.trips, change);
  if (trips === state.trips) return state;
  if (trips[change.tripId]) return { ...state, trips };
  const { [change.tripId]: _removedPosts, ...savedPostsByTripId } = state.savedPostsByTripId;
  return { ...state, trips, savedPostsByTripId };
}

function storeConfirmation(state: ReplicaState, { sequence, change }: Confirmation): ReplicaState {
  if (change.kind === 'trip' || change.kind === 'items') {
    return { ...storeTripChange(state, change), sequence };
  }
  const otherConfirmations = state.socialConfirmations.filter(
    (other) => other.change.kind !== change.kind || other.change.id !== change.id,
  );
  const socialConfirmations = [...otherConfirmations, { sequence, change }];
  return {
    ...state,
    sequence,
    socialConfirmations: socialConfirmations.slice(-MAX_SOCIAL_CONFIRMATIONS),
  };
}

/** A plain reducer, so that a trip's 2,000 items are not proxied and frozen by Immer. */
export function reduceReplica(
  state: ReplicaState = createEmptyReplica(null),
  action: UnknownAction,
): ReplicaState {
  if (accountSwitched.match(action)) return createEmptyReplica(action.payload?.id ?? null);
  if (changeConfirmed.match(action)) return storeConfirmation(state, action.payload);
  if (tripFetched.match(action)) return storeTripChange(state, { kind: 'trip', ...action.payload });
  if (allTripsFetched.match(action) && !state.hasLoadedTrips) {
    return { ...state, hasLoadedTrips: true };
  }
  if (savedPostsFetched.match(action) && state.trips[action.payload.tripId]) {
    const { tripId } = action.payload;
    const posts = copyWithStructuralSharing(state.savedPostsByTripId[tripId], action.payload.posts);
    if (posts === state.savedPostsByTripId[tripId]) return state;
    return { ...state, savedPostsByTripId: { ...state.savedPostsByTripId, [tripId]: posts } };
  }
  return state;
}

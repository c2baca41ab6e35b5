import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Trip } from '@wayword/contract/trip';
import { shallowEqual } from 'react-redux';

import { createRefusal } from '../api/api-error';
import { listCopyKeys } from '../offline-copies/trip-contents';
import { isOverlaid, type PendingOp } from '../outbox/pending-op';
import type { RootState } from '../store/root-reducer';
import { overlayTrip } from './trip-overlay';

/** Keyed by the server's trip, or by its first op's payload while the server lacks the trip. */
const overlayResults = new WeakMap<object, { payloads: object[]; trip: Trip | undefined }>();

/** A trip keeps its identity until its server state or the payload of one of its ops changes. */
function getOverlaidTrip(serverTrip: Trip | undefined, ops: PendingOp[]): Trip | undefined {
  const payloads = ops.map((op) => op.payload);
  const key = serverTrip ?? payloads[0];
  if (!key) return undefined;
  const result = overlayResults.get(key);
  if (result && shallowEqual(result.payloads, payloads)) return result.trip;
  const trip = overlayTrip(serverTrip, ops);
  overlayResults.set(key, { payloads, trip });
  return trip;
}

/** Every trip with its pending ops applied, newest first. */
export const selectTrips = createSelector(
  [(state: RootState) => state.replica.trips, (state: RootState) => state.outbox],
  (serverTrips, ops): Trip[] => {
    const opsByTripId = new Map(Object.keys(serverTrips).map((id) => [id, [] as PendingOp[]]));
    for (const op of ops) {
      if (!('tripId' in op.payload) || !isOverlaid(op)) continue;
      const tripOps = opsByTripId.get(op.payload.tripId) ?? [];
      tripOps.push(op);
      opsByTripId.set(op.payload.tripId, tripOps);
    }
    return [...opsByTripId]
      .flatMap(([tripId, tripOps]) => getOverlaidTrip(serverTrips[tripId], tripOps) ?? [])
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  },
);

export function selectTrip(state: RootState, tripId: string | undefined): Trip | undefined {
  return selectTrips(state).find((trip) => trip.id === tripId);
}

export function requireTrip(state: RootState, tripId: string): Trip {
  const trip = selectTrip(state, tripId);
  if (!trip) throw createRefusal('not_found', 'This trip isn’t available any more.');
  return trip;
}

/** Memoized per trip, so that a change to one trip does not index the others again. */
const getSourceIds = weakMapMemoize(
  ({ items }: Trip) => new Set(items.map((item) => item.sourceId)),
);

/** The ids of the trips that hold the post or answer tip `sourceId`. */
export function listSavedTripIds(state: RootState, sourceId: string): string[] {
  return selectTrips(state)
    .filter((trip) => getSourceIds(trip).has(sourceId))
    .map((trip) => trip.id);
}

/** The trips with an item that shows words from the post `postId` or from its answers. */
export function listTripIdsWithSource(state: RootState, postId: string): string[] {
  return Object.values(state.replica.trips)
    .filter(({ items }) => items.some((item) => item.source?.postId === postId))
    .map((trip) => trip.id);
}

/** False from the moment that an item arrives until its post and picture are stored too. */
export const selectIsTripReadyOffline = createSelector(
  [
    (state: RootState, tripId: string) => state.replica.trips[tripId],
    (state: RootState) => state.offlineCopies,
  ],
  (trip, copies) => trip !== undefined && listCopyKeys(trip).every((key) => copies[key]),
);

import { skipToken } from '@reduxjs/toolkit/query';
import type { InvitePreview, Trip } from '@wayword/contract/trip';
import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { createLocalError, toApiError, type ApiError } from '../api/api-error';
import { useIsOnline } from '../connectivity/use-is-online';
import { queryApi, type QueryReply } from '../queries/query-api';
import { notFoundError, useReadResult, type ReadResult } from '../queries/query-results';
import { useRuntime } from '../runtime/runtime-context';
import { useAppSelector } from '../store/use-app-selector';
import { refreshAllTrips, refreshTrip } from './refresh-trips';
import { areTripsEqual } from './trip-equality';
import {
  listSavedTripIds,
  selectIsTripReadyOffline,
  selectTrip,
  selectTrips,
} from './trip-selectors';

const offlineError = createLocalError('offline');

const { usePreviewInviteQuery } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    previewInvite: build.query<QueryReply<InvitePreview>, string>({
      query: (inviteToken) => (callApi) => callApi('previewInvite', { path: { inviteToken } }),
    }),
  }),
});

/** The state of reading `data` from the replica, which `refresh` fills. */
function useReplicaRead<Data>(
  data: Data | undefined,
  refresh: () => Promise<void>,
  shouldFetch: boolean,
): ReadResult<Data> {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [outcome, setOutcome] = useState<{ refresh: unknown; errorIfMissing: ApiError }>();

  const fetchData = useCallback(
    () =>
      refresh()
        .then(() => notFoundError, toApiError)
        .then((errorIfMissing) => setOutcome({ refresh, errorIfMissing })),
    [refresh],
  );

  useEffect(() => {
    if (shouldFetch && isOnline) void fetchData();
  }, [fetchData, isOnline, shouldFetch]);

  const refetch = useCallback(async () => {
    setIsRefreshing(true);
    await fetchData();
    setIsRefreshing(false);
  }, [fetchData]);

  const isMissing = shouldFetch && data === undefined;
  const fetchError = outcome?.refresh === refresh ? outcome.errorIfMissing : undefined;
  const failure = isOnline ? fetchError : offlineError;
  const error = isMissing && !isRefreshing ? failure : undefined;
  return { data, error, isLoading: isMissing && !error, isRefreshing, refetch };
}

/** Every trip, whole, newest first. Realtime events keep them current. */
export function useTrips(): ReadResult<Trip[]> & { items: Trip[] } {
  const { services } = useRuntime();
  const trips = useAppSelector(selectTrips);
  const hasLoaded = useAppSelector((state) => state.replica.hasLoadedTrips);
  const isSignedIn = useAppSelector((state) => state.session.account !== null);
  const refresh = useCallback(() => refreshAllTrips(services), [services]);
  const data = hasLoaded || trips.length > 0 ? trips : undefined;
  return { ...useReplicaRead(data, refresh, isSignedIn && !hasLoaded), items: trips };
}

/** Items are sorted by position. `inviteUrl` is empty until the server has the trip. */
export function useTrip(tripId: string | undefined): ReadResult<Trip> {
  const { services } = useRuntime();
  const trip = useAppSelector((state) => selectTrip(state, tripId), areTripsEqual);
  const refresh = useCallback(async () => {
    const { outbox } = services.store.getState();
    const isUnsent = outbox.some((op) => op.kind === 'createTrip' && op.payload.tripId === tripId);
    if (tripId && !isUnsent) await refreshTrip(services, tripId);
  }, [services, tripId]);
  return useReplicaRead(trip, refresh, Boolean(tripId));
}

/** The ids of the trips that hold the post or answer tip `sourceId`. */
export function useSavedTripIds(sourceId: string): string[] {
  return useAppSelector((state) => listSavedTripIds(state, sourceId), shallowEqual);
}

/** True once the trip's saved posts and pictures are stored on the device. */
export function useIsTripReadyOffline(tripId: string): boolean {
  return useAppSelector((state) => selectIsTripReadyOffline(state, tripId));
}

export function useInvitePreview(inviteToken: string | undefined): ReadResult<InvitePreview> {
  const query = usePreviewInviteQuery(inviteToken || skipToken);
  return useReadResult(query, 'people', query.currentData?.value);
}

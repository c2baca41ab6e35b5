import { catchErrorCodes } from '../api/api-error';
import { fetchAllPages } from '../api/fetch-all-pages';
import type { Services } from '../runtime/services';
import { allTripsFetched, tripFetched } from '../store/replica-slice';

const CONCURRENT_REQUESTS = 4;

/** A trip's reads and writes never overlap, so an older reply cannot replace a newer one. */
export function runWithTripLock<Result>(
  { adapters }: Services,
  tripId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  return adapters.locks.runExclusive(`trips/${tripId}`, task);
}

/** A trip that was deleted, or that the user no longer belongs to, leaves the device. */
export function refreshTrip(services: Services, tripId: string): Promise<void> {
  return runWithTripLock(services, tripId, async () => {
    const request = services.callApi('getTrip', { path: { id: tripId } });
    const trip = await catchErrorCodes(request, ['not_found', 'invalid_request']);
    services.store.dispatch(tripFetched({ tripId, trip }));
  });
}

/** Fetches every trip whole. One that fails does not stop the others. */
export async function refreshAllTrips(services: Services): Promise<void> {
  const { callApi, store } = services;
  const listedTrips = await fetchAllPages((cursor) => callApi('listTrips', { query: { cursor } }));
  // A stored trip that the list lacks may be newer than the list, so it is fetched too.
  const storedIds = Object.keys(store.getState().replica.trips);
  const remainingIds = [...new Set([...listedTrips.map((trip) => trip.id), ...storedIds])];
  const errors: unknown[] = [];

  async function refreshRemainingTrips(): Promise<void> {
    for (let tripId = remainingIds.shift(); tripId; tripId = remainingIds.shift()) {
      await refreshTrip(services, tripId).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUESTS }, refreshRemainingTrips));
  if (errors.length > 0) throw errors[0];
  store.dispatch(allTripsFetched());
}

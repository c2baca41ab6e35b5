import type { Trip } from '@wayword/contract/trip';

import { queriesInvalidated } from '../queries/staleness-slice';
import type { Services } from '../runtime/services';
import { tripFetched } from '../store/replica-slice';
import { refreshTrip, runWithTripLock } from './refresh-trips';

function storeTrip({ store }: Services, trip: Trip): Trip {
  store.dispatch(tripFetched({ tripId: trip.id, trip }));
  return trip;
}

export async function joinTrip(services: Services, inviteToken: string): Promise<Trip> {
  return storeTrip(services, await services.callApi('joinTrip', { path: { inviteToken } }));
}

export function resetInviteLink(services: Services, tripId: string): Promise<Trip> {
  return runWithTripLock(services, tripId, async () =>
    storeTrip(services, await services.callApi('resetInviteToken', { path: { id: tripId } })),
  );
}

export async function removeMember(
  services: Services,
  tripId: string,
  userId: string,
): Promise<void> {
  await services.callApi('removeMember', { path: { id: tripId, userId } });
  await refreshTrip(services, tripId);
}

export async function inviteToTrip(
  services: Services,
  tripId: string,
  userId: string,
): Promise<void> {
  await services.callApi('inviteFollower', { path: { id: tripId, userId } });
  await refreshTrip(services, tripId);
}

/** Also refetches after a refusal, because no event reports that an invitation was withdrawn. */
function refetchInvitationsAfter<Reply>(
  { store }: Services,
  request: Promise<Reply>,
): Promise<Reply> {
  return request.finally(() => store.dispatch(queriesInvalidated(['notifications'])));
}

export async function acceptInvitation(services: Services, tripId: string): Promise<Trip> {
  const request = services.callApi('acceptInvitation', { path: { id: tripId } });
  return storeTrip(services, await refetchInvitationsAfter(services, request));
}

export async function declineInvitation(services: Services, tripId: string): Promise<void> {
  const request = services.callApi('declineInvitation', { path: { id: tripId } });
  await refetchInvitationsAfter(services, request);
}

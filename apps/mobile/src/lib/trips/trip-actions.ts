import {
  newTripSchema,
  tripChangesSchema,
  type NewTrip,
  type Trip,
  type TripChanges,
} from '@wayword/contract/trip';

import { parseInput } from '../api/api-error';
import { diffFields, filterFields, hasFields } from '../changed-fields';
import { prepareDeletion } from '../outbox/discard-op';
import { enqueueWrite } from '../outbox/op-storage';
import type { Services } from '../runtime/services';
import { requireAccount, toUserSummary } from '../session/session-slice';
import { requireTrip } from './trip-selectors';

export type TripInput = Omit<NewTrip, 'id'>;

export function createTrip(services: Services, fields: TripInput): string {
  const owner = toUserSummary(requireAccount(services.store.getState()));
  const id = services.adapters.createId();
  const input = parseInput(newTripSchema, { ...fields, id });
  const preview: Trip = {
    id,
    ownerId: owner.id,
    title: input.title,
    destination: input.destination,
    country: input.country ?? null,
    startDate: input.startDate ?? null,
    endDate: input.endDate ?? null,
    bucketList: input.bucketList ?? false,
    createdAt: services.serverClock.createTimestamp(),
    items: [],
    members: [{ userId: owner.id, role: 'owner', user: owner }],
    invitedUserIds: [],
    inviteToken: '',
    inviteUrl: '',
  };
  const payload = { tripId: id, tripTitle: input.title, input, preview };
  enqueueWrite(services, { kind: 'createTrip', payload });
  return id;
}

/** Sends only the fields that differ from the trip. The dates go as a pair. */
export function editTrip(services: Services, tripId: string, fields: TripChanges): void {
  const trip = requireTrip(services.store.getState(), tripId);
  const { startDate, endDate } = trip;
  const values = parseInput(tripChangesSchema, { startDate, endDate, ...filterFields(fields) });
  const changes = diffFields(trip, values, [['startDate', 'endDate']]);
  if (!hasFields(changes)) return;
  enqueueWrite(services, { kind: 'editTrip', payload: { tripId, tripTitle: trip.title, changes } });
}

export function deleteTrip(services: Services, tripId: string): void {
  const { title } = requireTrip(services.store.getState(), tripId);
  prepareDeletion(services, tripId);
  enqueueWrite(services, { kind: 'deleteTrip', payload: { tripId, tripTitle: title } });
}

export function leaveTrip(services: Services, tripId: string): void {
  const state = services.store.getState();
  const tripTitle = requireTrip(state, tripId).title;
  const payload = { tripId, tripTitle, userId: requireAccount(state).id };
  enqueueWrite(services, { kind: 'leaveTrip', payload });
}

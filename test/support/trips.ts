import { randomUUID } from 'node:crypto';

import type { ApiClient } from './api-client';

type TripReference = { id: string };
type ItemReference = { id: string; tripId: string };

export function buildTrip(fields: object = {}) {
  const dates = { startDate: '2031-05-03', endDate: '2031-05-07' };
  return { id: randomUUID(), title: 'Lisbon', destination: 'Lisbon', ...dates, ...fields };
}

export function createTrip(owner: ApiClient, fields?: object) {
  return owner.call('createTrip', { body: buildTrip(fields) });
}

export function joinTrip(user: ApiClient, { inviteToken }: { inviteToken: string }) {
  return user.call('joinTrip', { params: { inviteToken } });
}

export async function createSharedTrip(owner: ApiClient, ...editors: ApiClient[]) {
  const trip = await createTrip(owner);
  for (const editor of editors) await joinTrip(editor, trip);
  return trip;
}

export function getTrip(member: ApiClient, { id }: TripReference) {
  return member.call('getTrip', { params: { id } });
}

export async function listItems(member: ApiClient, trip: TripReference) {
  return (await getTrip(member, trip)).items;
}

/** Builds a note titled "Lunch", unless `fields` gives another `sourceType`. */
export function buildItem(fields: object = {}) {
  const defaults = 'sourceType' in fields ? {} : { sourceType: 'note', title: 'Lunch' };
  return { id: randomUUID(), updatedAt: new Date().toISOString(), ...defaults, ...fields };
}

export function addItem(member: ApiClient, { id }: TripReference, fields?: object) {
  return member.call('addItem', { params: { id }, body: buildItem(fields) });
}

export function getItemParams({ id, tripId }: ItemReference) {
  return { id: tripId, itemId: id };
}

export function editItem(member: ApiClient, item: ItemReference, changes: object) {
  const body = { updatedAt: new Date().toISOString(), ...changes };
  return member.call('editItem', { params: getItemParams(item), body });
}

export function removeItem(member: ApiClient, item: ItemReference) {
  return member.call('removeItem', { params: getItemParams(item) });
}

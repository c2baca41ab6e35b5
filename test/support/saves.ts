import { randomUUID } from 'node:crypto';

import type { ApiClient } from './api-client';

/** Saves `sources` in one batch, and returns the reply whatever its status. */
export async function saveToNewTrip(
  saver: ApiClient,
  sourceType: 'post' | 'answerTip',
  sources: { id: string }[],
) {
  const body = { id: randomUUID(), title: 'Lisbon', destination: 'Lisbon' };
  const trip = await saver.call('createTrip', { body });
  const updatedAt = new Date().toISOString();
  const items = sources.map(({ id }) => ({
    id: randomUUID(),
    sourceType,
    sourceId: id,
    updatedAt,
  }));
  return { trip, ...(await saver.request('addItems', { params: trip, body: { items } })) };
}

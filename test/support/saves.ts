import assert from 'node:assert/strict';

import type { ApiClient } from './api-client';
import { buildItem, createTrip } from './trips';

/**
 * Saves `sources` in one batch, and returns the reply whatever its status. The trip is in the past,
 * so that its destination does not affect recommendations.
 */
export async function saveToNewTrip(
  saver: ApiClient,
  sourceType: 'post' | 'answerTip',
  sources: { id: string }[],
) {
  const trip = await createTrip(saver, { startDate: '2020-01-01', endDate: '2020-01-02' });
  const items = sources.map(({ id }) => buildItem({ sourceType, sourceId: id }));
  return { trip, ...(await saver.request('addItems', { params: trip, body: { items } })) };
}

export async function savePosts(saver: ApiClient, posts: { id: string }[]) {
  assert.equal((await saveToNewTrip(saver, 'post', posts)).status, 200);
}

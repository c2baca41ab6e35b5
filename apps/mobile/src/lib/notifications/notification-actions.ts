import type { OperationRequest } from '../api/operation-types';
import { queriesInvalidated } from '../queries/staleness-slice';
import type { Services } from '../runtime/services';

/** Marks the notifications that match every field of `filter`; all of them by default. */
export async function markNotificationsRead(
  { callApi, store }: Services,
  filter: OperationRequest<'markNotificationsRead'>['body'] = {},
): Promise<void> {
  await callApi('markNotificationsRead', { body: filter });
  store.dispatch(queriesInvalidated(['notifications']));
}

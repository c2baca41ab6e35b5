import type { PostDetail } from '@wayword/contract/post';

import { catchErrorCodes } from '../api/api-error';
import { fetchAllPages } from '../api/fetch-all-pages';
import { listChangesSince } from '../queries/social-changes';
import type { Services } from '../runtime/services';
import { savedPostsFetched, type Snapshot } from '../store/replica-slice';

const MAX_AGE_MS = 60 * 60 * 1000;
/** With more posts missing, reading all of the trip's pages is faster than a request for each. */
const MAX_SINGLE_FETCHES = 20;

const emptySnapshot: Snapshot<PostDetail[]> = { value: [], sequence: 0 };

type StoreSavedPosts = (tripId: string, postIds: string[]) => Promise<void>;

/** Returns a function that makes `postIds` the stored posts of a trip. */
export function createSavedPostsWriter({ adapters, callApi, store }: Services): StoreSavedPosts {
  /** When each trip's posts were last fetched whole. */
  const fetchTimes = new Map<string, number>();

  function findFreshSnapshot(tripId: string): Snapshot<PostDetail[]> | undefined {
    const age = adapters.clock.getTime() - (fetchTimes.get(tripId) ?? -Infinity);
    return age < MAX_AGE_MS ? store.getState().replica.savedPostsByTripId[tripId] : undefined;
  }

  /** A snapshot has one sequence, so posts from before and after a change cannot share it. */
  function canExtendSnapshot({ sequence }: Snapshot<unknown>): boolean {
    return listChangesSince(store.getState().replica.socialConfirmations, sequence).length === 0;
  }

  async function fetchPosts(postIds: string[]): Promise<PostDetail[]> {
    const posts = await Promise.all(
      postIds.map((id) => catchErrorCodes(callApi('getPost', { path: { id } }), ['not_found'])),
    );
    return posts.filter((post) => post !== null);
  }

  async function fetchTripPosts(id: string): Promise<Snapshot<PostDetail[]>> {
    const { sequence } = store.getState().replica;
    const posts = await fetchAllPages((cursor) =>
      callApi('listTripPosts', { path: { id }, query: { cursor } }),
    );
    fetchTimes.set(id, adapters.clock.getTime());
    return { value: posts, sequence };
  }

  async function fetchSnapshot(tripId: string, postIds: string[]): Promise<Snapshot<PostDetail[]>> {
    const snapshot = findFreshSnapshot(tripId);
    if (!snapshot) return fetchTripPosts(tripId);

    const missingIds = new Set(postIds);
    const retainedPosts = snapshot.value.filter(({ id }) => missingIds.has(id));
    for (const { id } of retainedPosts) missingIds.delete(id);
    const maxSingleFetches = canExtendSnapshot(snapshot) ? MAX_SINGLE_FETCHES : 0;
    if (missingIds.size > maxSingleFetches) return fetchTripPosts(tripId);
    return { ...snapshot, value: [...retainedPosts, ...(await fetchPosts([...missingIds]))] };
  }

  return async function storeSavedPosts(tripId, postIds) {
    const posts = postIds.length === 0 ? emptySnapshot : await fetchSnapshot(tripId, postIds);
    store.dispatch(savedPostsFetched({ tripId, posts }));
  };
}

import type { Trip } from '@wayword/contract/trip';

import type { Unsubscribe } from '../adapters';
import { fetchAllPages } from '../api/fetch-all-pages';
import { selectIsOnline } from '../connectivity/connectivity-slice';
import type { Services } from '../runtime/services';
import type { TaskScheduler } from '../runtime/task-scheduler';
import { observeStore } from '../store/app-store';
import { savedPostsFetched } from '../store/replica-slice';
import { copiesStored } from './offline-copies-slice';
import {
  listCopyKeys,
  listImageUrls,
  listSavedPostIds,
  sortByOfflinePriority,
} from './trip-contents';

const MAX_SAVED_POSTS = 3000;
const MAX_IMAGE_BYTES = 500 * 1024 * 1024;
const SAVED_POSTS_MAX_AGE_MS = 60 * 60 * 1000;
const START_DELAY_MS = 500;
const IMAGES_LOCK = 'images';

/**
 * Stores each trip's saved posts and pictures without the trip being opened. When a limit is
 * reached, the trips with the lowest priority keep only their items.
 */
export function startOfflineCopies(services: Services, scheduler: TaskScheduler): Unsubscribe {
  const { callApi, store } = services;
  const { clock, imageStore, locks } = services.adapters;
  const lastFetches = new Map<string, { postIds: string; fetchedAt: number }>();
  /** The byte size of each image that the last pass stored, by URL. */
  let storedImages: Map<string, number> | undefined;
  let isStopped = false;

  const canContinue = (): boolean => !isStopped && selectIsOnline(store.getState());

  async function storeSavedPosts(tripId: string, postIds: string[]): Promise<void> {
    const { sequence, savedPostsByTripId } = store.getState().replica;
    const lastFetch = savedPostsByTripId[tripId] && lastFetches.get(tripId);
    const isCurrent =
      lastFetch?.postIds === postIds.join() &&
      clock.getTime() - lastFetch.fetchedAt < SAVED_POSTS_MAX_AGE_MS;
    if (isCurrent) return;

    const path = { id: tripId };
    const posts =
      postIds.length === 0
        ? []
        : await fetchAllPages((cursor) => callApi('listTripPosts', { path, query: { cursor } }));
    store.dispatch(savedPostsFetched({ tripId, posts: { value: posts, sequence } }));
    lastFetches.set(tripId, { postIds: postIds.join(), fetchedAt: clock.getTime() });
  }

  async function storeAllTrips(): Promise<void> {
    const images = new Map<string, number>();
    const errors: unknown[] = [];
    let postCount = 0;
    let imageBytes = 0;

    /** Resolves to whether all of the trip is stored. */
    async function storeTrip(trip: Trip): Promise<boolean> {
      const previousErrorCount = errors.length;
      const postIds = listSavedPostIds(trip);
      const isWithinPostLimit = postCount + postIds.length <= MAX_SAVED_POSTS;
      if (isWithinPostLimit) postCount += postIds.length;
      await storeSavedPosts(trip.id, isWithinPostLimit ? postIds : []).catch((error) =>
        errors.push(error),
      );

      const posts = store.getState().replica.savedPostsByTripId[trip.id]?.value ?? [];
      for (const url of listImageUrls(trip, posts)) {
        if (images.has(url)) continue;
        if (imageBytes >= MAX_IMAGE_BYTES || !canContinue()) return false;
        try {
          const size = storedImages?.get(url) ?? (await imageStore.download(url));
          images.set(url, size);
          imageBytes += size;
        } catch (error) {
          errors.push(error);
        }
      }
      return isWithinPostLimit && errors.length === previousErrorCount;
    }

    const { trips, hasLoadedTrips } = store.getState().replica;
    const storedTrips: Trip[] = [];
    for (const trip of sortByOfflinePriority(Object.values(trips), clock.getTime())) {
      if (canContinue() && (await storeTrip(trip))) storedTrips.push(trip);
    }
    const copyKeys = storedTrips.flatMap(listCopyKeys);
    const { offlineCopies } = store.getState();
    // A trip is called ready only once the cache that holds it is on disk.
    if (copyKeys.some((key) => !offlineCopies[key])) await services.flushCache();
    if (!canContinue()) return;
    store.dispatch(copiesStored(copyKeys));

    const hasUnusedImages =
      !storedImages || [...storedImages.keys()].some((url) => !images.has(url));
    if (hasLoadedTrips) {
      if (hasUnusedImages) await imageStore.removeAllExcept([...images.keys()]);
      storedImages = images;
    }
    if (errors.length > 0) throw errors[0];
  }

  function schedulePass(): void {
    scheduler.debounce('offline-copies', START_DELAY_MS, () =>
      locks.runExclusive(IMAGES_LOCK, storeAllTrips),
    );
  }

  const subscriptions = [
    observeStore(store, (state) => state.replica.trips, schedulePass),
    observeStore(store, (state) => state.replica.hasLoadedTrips, schedulePass),
    observeStore(store, selectIsOnline, schedulePass),
  ];
  schedulePass();

  return () => {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Waits for a download in progress, so that it cannot leave a file behind. */
export function removeOfflineImages({ adapters }: Services): Promise<void> {
  return adapters.locks.runExclusive(IMAGES_LOCK, () => adapters.imageStore.removeAllExcept([]));
}

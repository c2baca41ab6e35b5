import type { Trip } from '@wayword/contract/trip';

import type { Unsubscribe } from '../adapters';
import { selectIsOnline } from '../connectivity/connectivity-slice';
import type { Services } from '../runtime/services';
import { IDLE_DELAY_MS, type TaskScheduler } from '../runtime/task-scheduler';
import { observeStore } from '../store/app-store';
import { copiesStored } from './offline-copies-slice';
import { createSavedPostsWriter } from './saved-posts';
import {
  countTripsAndItems,
  listCopyKeys,
  listImageUrls,
  listSavedPostIds,
  sortByOfflinePriority,
} from './trip-contents';

const MAX_SAVED_POSTS = 3000;
const MAX_IMAGE_BYTES = 500 * 1024 * 1024;
const START_DELAY_MS = 500;
/** Lets one pass serve a series of saves. */
const OWN_CHANGE_DELAY_MS = 3000;
const IMAGES_LOCK = 'images';

/**
 * Stores each trip's saved posts and pictures without the trip being opened. When a limit is
 * reached, the trips with the lowest priority keep only their items.
 */
export function startOfflineCopies(services: Services, scheduler: TaskScheduler): Unsubscribe {
  const { store } = services;
  const { clock, imageStore, locks } = services.adapters;
  const storeSavedPosts = createSavedPostsWriter(services);
  /** The byte size of each image that the last pass stored, by URL. */
  let storedImages: Map<string, number> | undefined;
  let lastReplica = store.getState().replica;
  let isStopped = false;

  const canContinue = (): boolean => !isStopped && selectIsOnline(store.getState());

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

  const runPass = (): Promise<void> => locks.runExclusive(IMAGES_LOCK, storeAllTrips);

  function schedulePass(): void {
    const { replica } = store.getState();
    const isOwnChange = replica.sequence !== lastReplica.sequence;
    const isEdit = countTripsAndItems(replica.trips) === countTripsAndItems(lastReplica.trips);
    if (!isOwnChange) scheduler.debounce('offline-copies', START_DELAY_MS, runPass);
    else if (isEdit) scheduler.debounce('idle-offline-copies', IDLE_DELAY_MS, runPass);
    else scheduler.debounce('offline-copies', OWN_CHANGE_DELAY_MS, runPass);
  }

  const subscriptions = [
    observeStore(store, (state) => state.replica.trips, schedulePass),
    observeStore(store, (state) => state.replica.hasLoadedTrips, schedulePass),
    observeStore(store, selectIsOnline, schedulePass),
    // A phone suspends the timer of a scheduled pass in the background.
    services.adapters.onForegroundChange((isForeground) => {
      if (!isForeground && scheduler.isScheduled('offline-copies')) {
        scheduler.run('offline-copies', runPass);
      }
    }),
    // Last, so that `schedulePass` compares the replica with the one before this update.
    store.subscribe(() => (lastReplica = store.getState().replica)),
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

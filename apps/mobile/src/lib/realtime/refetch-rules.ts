import type { RealtimeEvent } from '@wayword/contract/event';

import { getSubjectIds, type PendingOp } from '../outbox/pending-op';
import { queriesInvalidated, type QueryTopic } from '../queries/staleness-slice';
import type { Services } from '../runtime/services';
import { IDLE_DELAY_MS, type TaskScheduler } from '../runtime/task-scheduler';
import { refreshAccount } from '../session/current-account';
import { selectAccountId } from '../session/session-slice';
import { refreshAllTrips, refreshTrip } from '../trips/refresh-trips';
import { listTripIdsWithSource } from '../trips/trip-selectors';

/** The user's edits on another device arrive in bursts, so their events wait for a pause. */
const OWN_EVENT_DELAY_MS = 3000;

/** Decides what to fetch again after an event, a reconnection or a write. */
interface RefetchRules {
  handleEvent(event: RealtimeEvent): void;
  handleMissedEvents(): void;
  handleOpEnd(op: PendingOp): void;
}

export function createRefetchRules(services: Services, scheduler: TaskScheduler): RefetchRules {
  const { store } = services;
  /** The items that this device has just written, whose events may still be on their way. */
  const writtenItemIds = new Set<string>();

  function invalidateQueries(...topics: QueryTopic[]): void {
    store.dispatch(queriesInvalidated(topics));
  }

  function refetchTrip(tripId: string, delayMs?: number): void {
    const task = (): Promise<void> => refreshTrip(services, tripId);
    if (delayMs === undefined) scheduler.run(`trips/${tripId}`, task);
    else scheduler.debounce(`trips/${tripId}`, delayMs, task);
  }

  function refetchTripsWithSource(postId: string): void {
    for (const tripId of listTripIdsWithSource(store.getState(), postId)) refetchTrip(tripId);
  }

  function recordWrittenItems(op: PendingOp): void {
    for (const id of getSubjectIds(op)) writtenItemIds.add(id);
    scheduler.debounce('written-items', OWN_EVENT_DELAY_MS, async () => writtenItemIds.clear());
  }

  function isWrittenHere(itemId: string): boolean {
    const { outbox } = store.getState();
    return (
      writtenItemIds.has(itemId) ||
      outbox.some((op) => !op.failure && getSubjectIds(op).includes(itemId))
    );
  }

  /** The reply to this device's write holds the change, unless another device wrote it too. */
  function handleOwnItemChange(tripId: string, itemId: string | null): void {
    if (itemId === null || !isWrittenHere(itemId)) return refetchTrip(tripId, OWN_EVENT_DELAY_MS);
    scheduler.debounce(`idle-trips/${tripId}`, IDLE_DELAY_MS, () => refreshTrip(services, tripId));
  }

  function refetchCounts(): void {
    invalidateQueries('points', 'profiles');
    scheduler.run('account', () => refreshAccount(services));
  }

  /** The feeds are left alone, so that they do not move while being read. */
  function handleMissedEvents(): void {
    invalidateQueries('answers', 'notifications', 'people', 'points', 'posts', 'profiles');
    scheduler.run('trips', () => refreshAllTrips(services));
  }

  function handleEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case 'ready':
        return handleMissedEvents();
      case 'answer.created':
        refetchTripsWithSource(event.postId);
        return invalidateQueries('answers', 'notifications', 'posts');
      case 'follower.added':
        refetchCounts();
        return invalidateQueries('notifications', 'people');
      case 'trip.invited':
        return invalidateQueries('notifications');
      case 'trip.item.changed':
        if (event.actorId === selectAccountId(store.getState())) {
          return handleOwnItemChange(event.tripId, event.itemId);
        }
        refetchTrip(event.tripId);
        return invalidateQueries('notifications');
      case 'trip.changed':
      case 'trip.removed':
        refetchTrip(event.tripId);
        return invalidateQueries('notifications');
    }
  }

  function handleOpEnd(op: PendingOp): void {
    if ('tripId' in op.payload) {
      // A refusal suggests that the stored trip is out of date.
      if (op.failure) refetchTrip(op.payload.tripId);
      else recordWrittenItems(op);
    } else if (op.kind !== 'uploadPhoto') {
      refetchCounts();
      invalidateQueries(op.kind === 'setFollowing' ? 'followingFeed' : 'posts');
      if ('postId' in op.payload) refetchTripsWithSource(op.payload.postId);
    }
  }

  return { handleEvent, handleMissedEvents, handleOpEnd };
}

import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useIsOnline } from '../connectivity/use-is-online';
import { useAppSelector } from '../store/use-app-selector';
import {
  selectPendingChanges,
  selectPendingCounts,
  selectSyncStatus,
  type PendingChange,
  type PendingCounts,
  type SyncStatus,
} from './outbox-selectors';

const WAITING_MARK_DELAY_MS = 1500;

/** `subjectId` is the id of a trip, an item, a post, an answer, a photo or a followed user. */
export function useSyncStatus(subjectId: string): SyncStatus {
  return useAppSelector((state) => selectSyncStatus(state, subjectId));
}

/** `useSyncStatus` for a mark on screen, which must not flash for a write that syncs at once. */
export function useVisibleSyncStatus(subjectId: string): SyncStatus {
  const status = useSyncStatus(subjectId);
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (status !== 'waiting') return;
    const timer = setTimeout(() => setHasDelayElapsed(true), WAITING_MARK_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [status, subjectId]);

  return status === 'waiting' && isOnline && !hasDelayElapsed ? 'synced' : status;
}

/** Oldest first. */
export function usePendingChanges(): PendingChange[] {
  return useAppSelector(selectPendingChanges);
}

export function usePendingCounts(): PendingCounts {
  return useAppSelector(selectPendingCounts, shallowEqual);
}

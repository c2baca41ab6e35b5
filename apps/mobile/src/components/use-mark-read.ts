import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { useActions } from '@/lib/runtime/use-actions';

/**
 * Marks the notifications that match `filter` as read while the user can see the screen, and again
 * whenever `newestInstant` changes. In the background they stay unread, so that the e-mail about
 * missed answers is still sent. Does nothing while `newestInstant` is undefined.
 */
export function useMarkRead(
  filter: { postId?: string; tripId?: string; upTo?: string },
  newestInstant: string | undefined,
): void {
  const actions = useActions();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  const markRead = useEffectEvent(() => {
    if (AppState.currentState === 'background') return;
    // After a failure they stay unread, and the next visit marks them.
    actions.markNotificationsRead(filter).catch(() => undefined);
  });

  useEffect(() => {
    if (!isFocused || !isOnline || newestInstant === undefined) return;
    markRead();
    const subscription = AppState.addEventListener('change', () => markRead());
    return () => subscription.remove();
  }, [isFocused, isOnline, newestInstant]);
}

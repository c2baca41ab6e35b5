import { skipToken } from '@reduxjs/toolkit/query';
import type { Notification, NotificationsPage } from '@wayword/contract/notification';
import { useMemo } from 'react';

import { cursorPagination, queryApi, type QueryReply } from '../queries/query-api';
import { useListResult, type ListResult } from '../queries/query-results';
import { useSessionStatus } from '../session/session-hooks';

const { useListNotificationsInfiniteQuery } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<QueryReply<NotificationsPage>, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) =>
        callApi('listNotifications', { query: { cursor: page.pageParam } }),
    }),
  }),
});

export function useNotifications(): ListResult<Notification> & { unreadCount: number } {
  const isSignedOut = useSessionStatus() === 'signedOut';
  const query = useListNotificationsInfiniteQuery(isSignedOut ? skipToken : undefined);
  const unreadCount = query.currentData?.pages[0]?.value?.unreadCount ?? 0;
  return { ...useListResult(query, 'notifications'), unreadCount };
}

export function useUnreadCount(): number {
  return useNotifications().unreadCount;
}

/** The loaded notifications of trip invitations that the user has not yet accepted or declined. */
export function useInvitations(): ListResult<Notification> {
  const notifications = useNotifications();
  const items = useMemo(
    () => notifications.items.filter((notification) => notification.invitationPending),
    [notifications.items],
  );
  return { ...notifications, items };
}

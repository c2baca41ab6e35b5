import type { InfiniteData } from '@reduxjs/toolkit/query';
import type { Page } from '@wayword/contract/page';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { createRefusal, type ApiError } from '../api/api-error';
import { useIsOnline } from '../connectivity/use-is-online';
import type { SocialChange } from '../store/server-change';
import { useAppSelector } from '../store/use-app-selector';
import type { QueryReply } from './query-api';
import { listChangesSince, selectSocialChanges } from './social-changes';
import type { QueryTopic } from './staleness-slice';

type RequestState = {
  /** True while there is nothing to show yet. */
  isLoading: boolean;
  /** Set only when there is nothing to show: cached data outlives a failed refetch. */
  error: ApiError | undefined;
  /** True during a `refetch` call, for pull to refresh. */
  isRefreshing: boolean;
  refetch(): Promise<void>;
};

export type ReadResult<Data> = RequestState & { data: Data | undefined };

export type ListResult<Item> = RequestState & {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
};

/** The part of an RTK Query hook's result that is used here. */
type Query<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): PromiseLike<unknown>;
};

type InfiniteQuery<Item> = Query<InfiniteData<QueryReply<Page<Item>>, string>> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
};

export const notFoundError = createRefusal('not_found', 'This isn’t available any more.');

/** Refetches when `topic` is invalidated, and after a failure once the server is reachable. */
function useAutomaticRefetch(query: Query<unknown>, topic: QueryTopic): void {
  const { error, isFetching, isUninitialized, refetch } = query;
  const version = useAppSelector((state) => state.staleness[topic]);
  const isOnline = useIsOnline();
  const handled = useRef({ version, isOnline });

  useEffect(() => {
    if (isFetching) return;
    const isStale = handled.current.version !== version;
    const canRecover = Boolean(error) && isOnline && !handled.current.isOnline;
    handled.current = { version, isOnline };
    if ((isStale || canRecover) && !isUninitialized) void refetch();
  }, [error, isFetching, isOnline, isUninitialized, refetch, version]);
}

function useRequestState(
  query: Query<unknown>,
  topic: QueryTopic,
  { hasData, isNotFound }: { hasData: boolean; isNotFound: boolean },
): RequestState {
  useAutomaticRefetch(query, topic);
  const { isFetching, isUninitialized, refetch: refetchQuery } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refetch = useCallback(async () => {
    if (isUninitialized) return;
    setIsRefreshing(true);
    await refetchQuery();
    setIsRefreshing(false);
  }, [isUninitialized, refetchQuery]);

  const failure = isNotFound ? notFoundError : (query.error as ApiError | undefined);
  return {
    isLoading: !hasData && isFetching,
    error: hasData || isFetching ? undefined : failure,
    isRefreshing,
    refetch,
  };
}

/** `value` is the query's reply with local changes applied, or null when it does not exist. */
export function useReadResult<Data>(
  query: Query<unknown>,
  topic: QueryTopic,
  value: Data | null | undefined,
): ReadResult<Data> {
  const data = value ?? undefined;
  const content = { hasData: data !== undefined, isNotFound: value === null };
  return { ...useRequestState(query, topic, content), data };
}

/** Applies the user's own changes to one page. Must be memoized. */
export type PageOverlay<Item> = (
  items: Item[],
  changes: SocialChange[],
  isFirstPage: boolean,
) => Item[];

export function useListResult<Item extends { id: string }>(
  query: InfiniteQuery<Item>,
  topic: QueryTopic,
  overlayPage?: PageOverlay<Item>,
): ListResult<Item> {
  const { currentData, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  const socialChanges = useAppSelector(selectSocialChanges);

  const items = useMemo(() => {
    // Until the first page arrives, only pending changes are shown.
    const pages = currentData?.pages ?? [{ value: null, sequence: Number.MAX_SAFE_INTEGER }];
    const allItems = pages.flatMap(({ value, sequence }, index) => {
      const pageItems = value?.items ?? [];
      if (!overlayPage) return pageItems;
      return overlayPage(pageItems, listChangesSince(socialChanges, sequence), index === 0);
    });
    return [...new Map(allItems.map((item) => [item.id, item])).values()];
  }, [currentData, overlayPage, socialChanges]);

  // RTK Query ignores a request for the next page during a refetch, so it is repeated after it.
  const isNextPageRequested = useRef(false);
  const loadMore = useCallback(() => {
    isNextPageRequested.current = hasNextPage && isFetching && !isFetchingNextPage;
    if (hasNextPage && !isFetching) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching, isFetchingNextPage]);
  useEffect(() => {
    if (isNextPageRequested.current) loadMore();
  }, [loadMore]);

  const firstPage = currentData?.pages[0]?.value;
  const content = {
    hasData: Boolean(firstPage) || items.length > 0,
    isNotFound: firstPage === null,
  };
  return {
    ...useRequestState(query, topic, content),
    items,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore,
  };
}

import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';

import type { QueryCacheState } from './query-api';

/** What is stored for an offline start, by endpoint. The most recently fetched entries stay. */
const storageLimits: Record<string, { entryCount: number; pageCount?: number }> = {
  getConfig: { entryCount: 1 },
  getFeed: { entryCount: 16, pageCount: 2 },
  getPost: { entryCount: 50 },
  getUser: { entryCount: 30 },
  listAnswers: { entryCount: 20, pageCount: 10 },
  listCities: { entryCount: 10 },
  listNotifications: { entryCount: 1, pageCount: 2 },
  listPoints: { entryCount: 1, pageCount: 2 },
  listUserPosts: { entryCount: 15, pageCount: 2 },
};

function limitPages(data: unknown, pageCount: number | undefined): unknown {
  if (pageCount === undefined) return data;
  const { pages, pageParams } = data as InfiniteData<unknown, unknown>;
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** An entry whose refetch is running or has failed is stored with its last data, as fulfilled. */
export function limitQueryCache(state: QueryCacheState): object {
  const entries = Object.entries(state.queries)
    .flatMap(([key, entry]) => (entry?.data === undefined ? [] : [{ key, entry }]))
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0));

  const storedEntries = Object.entries(storageLimits).flatMap(([endpointName, limits]) =>
    entries
      .filter(({ entry }) => entry.endpointName === endpointName)
      .slice(0, limits.entryCount)
      .map(({ key, entry }) => {
        const data = limitPages(entry.data, limits.pageCount);
        return [key, { ...entry, data, status: QueryStatus.fulfilled, error: undefined }] as const;
      }),
  );
  return {
    queries: Object.fromEntries(storedEntries),
    mutations: {},
    provided: { tags: {}, keys: {} },
  };
}

import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import type { Page } from '@wayword/contract/page';
import { REHYDRATE } from 'redux-persist';

import { catchErrorCodes, toApiError, type ApiError } from '../api/api-error';
import type { CallApi } from '../api/operation-types';
import type { ReplicaState, Snapshot } from '../store/replica-slice';

export type QueryExtra = { callApi: CallApi };
export type QueryCacheState = CombinedState<Record<never, never>, never, 'queryCache'>;

/** A 404 is cached as null, so that deleted or hidden content is not shown offline. */
export type QueryReply<Value> = Snapshot<Value | null>;

type ReadFromApi = (callApi: CallApi) => Promise<unknown>;

const runQuery: BaseQueryFn<ReadFromApi, unknown, ApiError> = async (read, { extra, getState }) => {
  const { sequence } = (getState() as { replica: ReplicaState }).replica;
  try {
    const value = await catchErrorCodes(read((extra as QueryExtra).callApi), ['not_found']);
    return { data: { value, sequence } };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each area injects its own endpoints. */
export const queryApi = createApi({
  reducerPath: 'queryCache',
  baseQuery: runQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  // Entries stay for offline use; `limitQueryCache` bounds what is stored.
  keepUnusedDataFor: Infinity,
  extractRehydrationInfo(action: UnknownAction): QueryCacheState | undefined {
    if (action.type !== REHYDRATE) return undefined;
    return (action.payload as { queryCache?: QueryCacheState } | undefined)?.queryCache;
  },
});

/** The server reads an empty cursor as the first page. */
export const cursorPagination = {
  initialPageParam: '',
  getNextPageParam: (lastPage: QueryReply<Page<unknown>>): string | undefined =>
    lastPage.value?.nextCursor ?? undefined,
};

import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Answer } from '@wayword/contract/answer';
import type { SearchPage } from '@wayword/contract/discovery';
import type { Page } from '@wayword/contract/page';
import type { Post, PostDetail } from '@wayword/contract/post';

import type { ListQuery } from '../api/operation-types';
import {
  cursorPagination,
  queryApi,
  type QueryCacheState,
  type QueryReply,
} from '../queries/query-api';

type PostPageReply = QueryReply<Page<Post>>;
type UserPostsQuery = ListQuery<'listUserPosts'> & { userId: string };
type CityTipsQuery = ListQuery<'listFollowedCityTips'>;

/** A ranked list restarts at its first page when it is refetched. */
const rankedPagination = { ...cursorPagination, refetchCachedPages: false };

export const postListNames = [
  'getFeed',
  'search',
  'listUserPosts',
  'listFollowedCityTips',
] as const;

export const postQueries = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getPost: build.query<QueryReply<PostDetail>, string>({
      query: (id) => (callApi) => callApi('getPost', { path: { id } }),
      onQueryStarted: (id, lifecycle): Promise<void> =>
        removeListedPostsOnNotFound(lifecycle, (post) => post.id === id),
    }),
    listAnswers: build.infiniteQuery<QueryReply<Page<Answer>>, string, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) =>
        callApi('listAnswers', { path: { id: page.queryArg }, query: { cursor: page.pageParam } }),
    }),
    getFeed: build.infiniteQuery<PostPageReply, ListQuery<'getFeed'>, string>({
      infiniteQueryOptions: rankedPagination,
      query: (page) => (callApi) =>
        callApi('getFeed', { query: { ...page.queryArg, cursor: page.pageParam } }),
    }),
    search: build.infiniteQuery<QueryReply<SearchPage>, ListQuery<'search'>, string>({
      infiniteQueryOptions: rankedPagination,
      keepUnusedDataFor: 60,
      query: (page) => (callApi) =>
        callApi('search', { query: { ...page.queryArg, cursor: page.pageParam } }),
    }),
    listUserPosts: build.infiniteQuery<PostPageReply, UserPostsQuery, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) =>
        callApi('listUserPosts', {
          path: { id: page.queryArg.userId },
          query: { type: page.queryArg.type, cursor: page.pageParam },
        }),
    }),
    listFollowedCityTips: build.infiniteQuery<PostPageReply, CityTipsQuery, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) => callApi('listFollowedCityTips', { query: page.queryArg }),
    }),
  }),
});

type QueryLifecycle = {
  dispatch: ThunkDispatch<{ queryCache: QueryCacheState }, unknown, UnknownAction>;
  getState(): { queryCache: QueryCacheState };
  queryFulfilled: Promise<{ data: QueryReply<unknown> }>;
};

/** If the query ends in a 404, removes the posts that `isHidden` accepts from every cached list. */
export async function removeListedPostsOnNotFound(
  { dispatch, getState, queryFulfilled }: QueryLifecycle,
  isHidden: (post: Post) => boolean,
): Promise<void> {
  const result = await queryFulfilled.catch(() => undefined);
  if (result?.data.value !== null) return;

  function removeHiddenPosts({ pages }: { pages: PostPageReply[] }): void {
    for (const { value: page } of pages) {
      if (page?.items.some(isHidden)) page.items = page.items.filter((post) => !isHidden(post));
    }
  }

  for (const name of postListNames) {
    for (const argument of postQueries.util.selectCachedArgsForQuery(getState(), name)) {
      dispatch(postQueries.util.updateQueryData(name, argument, removeHiddenPosts));
    }
  }
}

import type { Page } from '@wayword/contract/page';
import type { PointsPage } from '@wayword/contract/points';
import type { Person, Profile, UserSummary } from '@wayword/contract/user';

import { removeListedPostsOnNotFound } from '../posts/post-queries';
import { cursorPagination, queryApi, type QueryReply } from '../queries/query-api';

type PeoplePageReply = QueryReply<Page<Person>>;

export const peopleQueries = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getUser: build.query<QueryReply<Profile>, string>({
      query: (id) => (callApi) => callApi('getUser', { path: { id } }),
      onQueryStarted: (id, lifecycle) =>
        removeListedPostsOnNotFound(lifecycle, (post) => post.authorId === id),
    }),
    listFollowers: build.infiniteQuery<PeoplePageReply, string, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) =>
        callApi('listFollowers', {
          path: { id: page.queryArg },
          query: { cursor: page.pageParam },
        }),
    }),
    listFollowing: build.infiniteQuery<PeoplePageReply, string, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) =>
        callApi('listFollowing', {
          path: { id: page.queryArg },
          query: { cursor: page.pageParam },
        }),
    }),
    listSuggestedPeople: build.infiniteQuery<PeoplePageReply, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: () => (callApi) => callApi('listSuggestedPeople', {}),
    }),
    listBlockedUsers: build.infiniteQuery<QueryReply<Page<UserSummary>>, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) =>
        callApi('listBlockedUsers', { query: { cursor: page.pageParam } }),
    }),
    listPoints: build.infiniteQuery<QueryReply<PointsPage>, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => (callApi) => callApi('listPoints', { query: { cursor: page.pageParam } }),
    }),
  }),
});

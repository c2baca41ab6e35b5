import { skipToken } from '@reduxjs/toolkit/query';
import type { Answer } from '@wayword/contract/answer';
import type { SearchPage } from '@wayword/contract/discovery';
import type { Post, PostDetail } from '@wayword/contract/post';
import { useCallback, useMemo } from 'react';

import type { ListQuery } from '../api/operation-types';
import { overlayPeople } from '../people/people-overlay';
import {
  useListResult,
  useReadResult,
  type ListResult,
  type PageOverlay,
  type ReadResult,
} from '../queries/query-results';
import { listChangesSince, selectSocialChanges } from '../queries/social-changes';
import { useAppSelector } from '../store/use-app-selector';
import { findCachedPost, toPostDetail } from './cached-posts';
import { listNewAnswers, omitHiddenAnswers, overlayPost, overlayPosts } from './post-overlay';
import { postQueries } from './post-queries';

type SearchQuery = ListQuery<'search'>;
type SearchListResult = ListResult<Post> &
  Pick<SearchPage, 'people' | 'correctedQuery' | 'correctedPlace'>;

function isPublic(post: Post): boolean {
  return post.visibility === 'public' && post.status === 'published';
}

const overlayPublicPosts: PageOverlay<Post> = (posts, changes) =>
  overlayPosts(posts, changes).filter(isPublic);

/** Skips the request for a post that the server does not have yet, or that the user deleted. */
function useServerPostId(postId: string | undefined): string | typeof skipToken {
  return useAppSelector((state) => {
    if (!postId) return skipToken;
    const isUnsent = state.outbox.some(
      (op) => op.kind === 'createPost' && op.payload.postId === postId,
    );
    const ownChanges = listChangesSince(selectSocialChanges(state), 0);
    return isUnsent || overlayPost(postId, undefined, ownChanges) === null ? skipToken : postId;
  });
}

/** An ask has no `answerUrl` until the server has it. */
export function usePost(postId: string | undefined): ReadResult<PostDetail> {
  const query = postQueries.useGetPostQuery(useServerPostId(postId));
  const post = useAppSelector((state) => (postId ? findCachedPost(state, postId) : undefined));
  const detail = useMemo(() => post && toPostDetail(post), [post]);
  return useReadResult(query, 'posts', detail);
}

/** Newest first. */
export function useAnswers(askId: string | undefined): ListResult<Answer> {
  const overlayPage = useCallback<PageOverlay<Answer>>(
    (answers, changes, isFirstPage) => {
      const newAnswers = isFirstPage ? listNewAnswers(changes) : [];
      const askAnswers = newAnswers.filter((answer) => answer.askId === askId);
      return omitHiddenAnswers([...askAnswers, ...answers], changes);
    },
    [askId],
  );
  const query = postQueries.useListAnswersInfiniteQuery(useServerPostId(askId));
  return useListResult(query, 'answers', overlayPage);
}

export function useFeed({ tab, category }: ListQuery<'getFeed'>): ListResult<Post> {
  const overlayPage = useCallback<PageOverlay<Post>>(
    (posts, changes, isFirstPage) => {
      const isNewInFeed = (post: Post): boolean =>
        isFirstPage &&
        (!category || post.category === category) &&
        posts.every((listedPost) => listedPost.createdAt <= post.createdAt);
      return overlayPosts(posts, changes, isNewInFeed).filter(isPublic);
    },
    [category],
  );
  const query = postQueries.useGetFeedInfiniteQuery({ tab, category });
  return useListResult(query, tab === 'following' ? 'followingFeed' : 'discovery', overlayPage);
}

/** Pass undefined while there is nothing to search for. */
export function useSearch(filters: SearchQuery | undefined): SearchListResult {
  const query = postQueries.useSearchInfiniteQuery(filters ?? skipToken);
  const firstPage = query.currentData?.pages[0];
  const socialChanges = useAppSelector(selectSocialChanges);
  const people = useMemo(() => {
    if (!firstPage?.value) return [];
    return overlayPeople(
      firstPage.value.people,
      listChangesSince(socialChanges, firstPage.sequence),
    );
  }, [firstPage, socialChanges]);

  return {
    ...useListResult(query, 'discovery', overlayPublicPosts),
    people,
    correctedQuery: firstPage?.value?.correctedQuery ?? null,
    correctedPlace: firstPage?.value?.correctedPlace,
  };
}

export function useUserPosts(
  userId: string | undefined,
  { type }: ListQuery<'listUserPosts'> = {},
): ListResult<Post> {
  const overlayPage = useCallback<PageOverlay<Post>>(
    (posts, changes, isFirstPage) =>
      overlayPosts(
        posts,
        changes,
        (post) => isFirstPage && post.authorId === userId && (!type || post.type === type),
      ),
    [type, userId],
  );
  const query = postQueries.useListUserPostsInfiniteQuery(userId ? { userId, type } : skipToken);
  return useListResult(query, 'posts', overlayPage);
}

/** Tips that followed people posted for a destination. An empty `city` makes no request. */
export function useFollowedCityTips({
  city,
  country,
}: {
  city: string;
  country?: string | null;
}): ListResult<Post> {
  const query = postQueries.useListFollowedCityTipsInfiniteQuery(
    city.trim() ? { city, country: country ?? undefined } : skipToken,
  );
  return useListResult(query, 'followingFeed', overlayPublicPosts);
}

import type { InfiniteData } from '@reduxjs/toolkit/query';
import type { Answer } from '@wayword/contract/answer';
import type { Page } from '@wayword/contract/page';
import type { Post, PostDetail } from '@wayword/contract/post';

import type { QueryReply } from '../queries/query-api';
import { listChangesSince, selectSocialChanges } from '../queries/social-changes';
import type { Snapshot } from '../store/replica-slice';
import type { RootState } from '../store/root-reducer';
import { listNewAnswers, overlayPost } from './post-overlay';
import { postListNames, postQueries } from './post-queries';

type EndpointName = keyof typeof postQueries.endpoints;

function listCachedData<Data>(state: RootState, endpointNames: readonly EndpointName[]): Data[] {
  return Object.values(state.queryCache.queries)
    .filter((entry) => entry?.data && endpointNames.some((name) => name === entry.endpointName))
    .map((entry) => entry?.data as Data);
}

function listCachedPages<Item>(
  state: RootState,
  endpointNames: readonly EndpointName[],
): Snapshot<Item[]>[] {
  return listCachedData<InfiniteData<QueryReply<Page<Item>>, string>>(state, endpointNames)
    .flatMap((data) => data.pages)
    .map(({ value, sequence }) => ({ value: value?.items ?? [], sequence }));
}

function listTipsInGuides(state: RootState): Snapshot<Post[]>[] {
  const openedPosts = listCachedData<QueryReply<PostDetail>>(state, ['getPost']).map(
    ({ value, sequence }) => ({ value: value ? [value] : [], sequence }),
  );
  return [...openedPosts, ...Object.values(state.replica.savedPostsByTripId)].map((snapshot) => ({
    ...snapshot,
    value: snapshot.value.flatMap((post) => post.sections.flatMap(({ tip }) => tip ?? [])),
  }));
}

function findInPages(pages: Snapshot<Post[]>[], postId: string): Snapshot<Post> | undefined {
  for (const { value: posts, sequence } of pages) {
    const post = posts.find(({ id }) => id === postId);
    if (post) return { value: post, sequence };
  }
  return undefined;
}

/**
 * The best copy of a post on this device, with the user's own changes applied: as it was opened,
 * as a trip saved it, or as a list or guide showed it. Null means that it is known to be deleted or hidden.
 */
export function findCachedPost(
  state: RootState,
  postId: string,
): Post | PostDetail | null | undefined {
  const snapshot =
    postQueries.endpoints.getPost.select(postId)(state).data ??
    findInPages(Object.values(state.replica.savedPostsByTripId), postId) ??
    findInPages(listCachedPages<Post>(state, postListNames), postId) ??
    findInPages(listTipsInGuides(state), postId);
  const changes = listChangesSince(selectSocialChanges(state), snapshot?.sequence ?? 0);
  return overlayPost(postId, snapshot?.value, changes);
}

/** A list's copy of a tip or an ask is complete. That of a guide lacks its sections. */
export function toPostDetail(post: Post | PostDetail): PostDetail | undefined {
  if ('sections' in post) return post;
  return post.type === 'guide' ? undefined : { ...post, sections: [], revisionId: post.id };
}

export function findCachedAnswers(state: RootState): Answer[] {
  return [
    ...listCachedPages<Answer>(state, ['listAnswers']).flatMap((page) => page.value),
    ...listNewAnswers(listChangesSince(selectSocialChanges(state), 0)),
  ];
}

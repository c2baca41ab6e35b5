import type { FlashListRef } from '@shopify/flash-list';
import type { Category } from '@wayword/contract/fields';
import type { Post } from '@wayword/contract/post';
import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';

import { PostWall } from '@/components/post/post-wall';
import { useFeed } from '@/lib/posts/post-hooks';

import type { FeedTab } from './feed-tabs';
import { SuggestedPeople } from './suggested-people';

type FeedWallProps = { tab: FeedTab; category: Category | undefined; emptyState: ReactNode };

export function FeedWall({ tab, category, emptyState }: FeedWallProps): ReactNode {
  const feed = useFeed({ tab, category });
  const isEmpty = feed.items.length === 0 && !feed.isLoading && !feed.error;

  // Suggestions stay once the first follow fills the feed, so that the user can follow several.
  const [hasSuggestions, setHasSuggestions] = useState(false);
  if (isEmpty && !category && !hasSuggestions) setHasSuggestions(true);

  // Pressing the current tab also refreshes, since browsers have no pull to refresh in a list.
  const listRef = useRef<FlashListRef<Post>>(null);
  const scrollTargetRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(scrollTargetRef, () => ({
    scrollToTop() {
      listRef.current?.scrollToOffset({ offset: 0 });
      void feed.refetch();
    },
  }));
  useScrollToTop(scrollTargetRef);

  return (
    <PostWall
      ref={listRef}
      list={feed}
      emptyState={null}
      header={
        <>
          {isEmpty && emptyState}
          {hasSuggestions && <SuggestedPeople />}
        </>
      }
    />
  );
}

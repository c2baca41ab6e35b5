import type { Answer } from '@wayword/contract/answer';
import { useEffect, useEffectEvent } from 'react';

import { useMarkRead } from '@/components/use-mark-read';
import { useAnswers } from '@/lib/posts/post-hooks';
import type { ListResult } from '@/lib/queries/query-results';

/** Loads every page, because tips are grouped over all answers, and marks their notifications read. */
export function useAskAnswers(askId: string, isAsker: boolean): ListResult<Answer> {
  const answers = useAnswers(askId);
  const { hasMore, items } = answers;
  useMarkRead({ postId: askId }, isAsker ? items[0]?.createdAt : undefined);

  const loadNextPage = useEffectEvent(() => answers.loadMore());
  useEffect(() => {
    if (hasMore) loadNextPage();
  }, [hasMore, items.length]);

  return answers;
}

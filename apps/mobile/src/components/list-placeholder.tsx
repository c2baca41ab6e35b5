import type { ReactNode } from 'react';

import type { ListResult } from '@/lib/queries/query-results';
import { ErrorState } from '@/ui/error-state';

type ListPlaceholderProps = {
  list: Pick<ListResult<unknown>, 'isLoading' | 'error' | 'refetch'>;
  skeleton: ReactNode;
  emptyState: ReactNode;
};

/** What a list shows while it has no items: its loading, error or empty state. */
export function ListPlaceholder({ list, skeleton, emptyState }: ListPlaceholderProps): ReactNode {
  if (list.isLoading) return skeleton;
  if (list.error) return <ErrorState message={list.error.message} onRetry={list.refetch} />;
  return emptyState;
}

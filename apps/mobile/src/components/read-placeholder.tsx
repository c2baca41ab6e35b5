import type { ReactNode } from 'react';

import { isRefusal } from '@/lib/api/api-error';
import type { ReadResult } from '@/lib/queries/query-results';
import { ErrorState } from '@/ui/error-state';

type ReadPlaceholderProps = {
  read: Pick<ReadResult<unknown>, 'error' | 'refetch'>;
  skeleton: ReactNode;
  /** Shown when the server refuses the read, so that a retry would not help. */
  notFoundState: ReactNode;
};

/** What a screen shows while it lacks its subject: its loading, not-found or error state. */
export function ReadPlaceholder({
  read: { error, refetch },
  skeleton,
  notFoundState,
}: ReadPlaceholderProps): ReactNode {
  if (!error) return skeleton;
  return isRefusal(error) ? (
    notFoundState
  ) : (
    <ErrorState message={error.message} onRetry={refetch} />
  );
}

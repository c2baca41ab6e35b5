import type { ReactNode } from 'react';

import type { ReadResult } from '@/lib/queries/query-results';
import { Notice } from '@/ui/notice';

export function TripsErrorNotice({
  error,
  refetch,
}: Pick<ReadResult<unknown>, 'error' | 'refetch'>): ReactNode {
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={`Your trips didn’t load. ${error.message}`}
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}

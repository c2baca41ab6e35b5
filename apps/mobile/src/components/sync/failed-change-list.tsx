import type { ReactNode } from 'react';

import { usePendingChanges } from '@/lib/outbox/outbox-hooks';
import { getSubjectIds } from '@/lib/outbox/pending-op';

import { ChangeCard } from './change-card';
import { SyncMark } from './sync-mark';

/** The sync mark of `subjectId`, and a card for each of its changes that needs a decision. */
export function FailedChangeList({ subjectId }: { subjectId: string }): ReactNode {
  const failedChanges = usePendingChanges().filter(
    ({ status, op }) => status === 'failed' && getSubjectIds(op).includes(subjectId),
  );
  return (
    <>
      <SyncMark subjectId={subjectId} />
      {failedChanges.map((change) => (
        <ChangeCard key={change.id} change={change} />
      ))}
    </>
  );
}

import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/paged-list';
import { composePostActions } from '@/components/post/compose-post-actions';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { usePoints } from '@/lib/people/people-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';

import { BalanceCard } from './balance-card';
import { PointEntryRow } from './point-entry-row';

export function PointsScreen(): ReactNode {
  const points = usePoints();
  return (
    <Screen header={<Header title="Points" fallbackHref="/profile" />} banner={<OfflineBanner />}>
      <PagedList
        list={points}
        renderItem={({ item }) => <PointEntryRow entry={item} />}
        header={
          <>
            <BalanceCard balance={points.balance} />
            {points.items.length > 0 && <SectionLabel>History</SectionLabel>}
          </>
        }
        emptyState={
          <EmptyState
            icon={Sparkles}
            title="No points yet"
            message="Share a place you loved to earn your first."
            action={composePostActions.tip}
          />
        }
      />
    </Screen>
  );
}

import type { Trip } from '@wayword/contract/trip';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/offline-banner';
import { TripLoader } from '@/components/trip/trip-loader';
import { formatSchedule } from '@/components/trip/trip-schedule';
import { useMarkRead } from '@/components/use-mark-read';
import { useNotifications } from '@/lib/notifications/notification-hooks';
import { Screen } from '@/ui/screen';

import { AddSheets } from './add-sheets';
import { EmptyPlan } from './empty-plan';
import type { ItemSheetRequest } from './item/item-sheet-request';
import { ItemSheets } from './item/item-sheets';
import type { ScrollTarget } from './plan/plan-rows';
import { PlanSkeleton } from './plan/plan-skeleton';
import { PlanViews, type PlanViewName } from './plan/plan-views';
import { usePlan } from './plan/use-plan';
import { TripFooter } from './trip-footer';
import { TripHeader } from './trip-header';
import { TripMenu } from './trip-menu';

type TripSheet = 'menu' | 'add' | ItemSheetRequest;

export function TripDetailScreen(): ReactNode {
  return (
    <TripLoader skeleton={<PlanSkeleton />}>{(trip) => <TripDetail trip={trip} />}</TripLoader>
  );
}

function TripDetail({ trip }: { trip: Trip }): ReactNode {
  const plan = usePlan(trip);
  const todayTarget = useMemo(
    () => (plan.currentDay === null ? null : { day: plan.currentDay }),
    [plan.currentDay],
  );
  const [view, setView] = useState<PlanViewName>('day');
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>(todayTarget);
  // The last sheet stays mounted, so that it can animate out and open the sheets that it owns.
  const [lastSheet, setLastSheet] = useState<TripSheet>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = trip.items.length === 0;

  const unreadNotification = useNotifications().items.find(
    ({ tripId, read }) => tripId === trip.id && !read,
  );
  useMarkRead({ tripId: trip.id }, unreadNotification?.createdAt);

  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  const openSheet = useCallback((sheet: TripSheet) => {
    setLastSheet(sheet);
    setIsSheetOpen(true);
  }, []);

  const showView = useCallback(
    (name: PlanViewName, target: ScrollTarget | null = todayTarget) => {
      setView(name);
      setScrollTarget(target);
    },
    [todayTarget],
  );

  return (
    <>
      <Screen
        scroll={isEmpty}
        banner={<OfflineBanner />}
        header={
          <TripHeader
            tripId={trip.id}
            title={trip.title}
            schedule={formatSchedule(trip)}
            onOpenSheet={openSheet}
          />
        }
        footer={
          <TripFooter
            tripId={trip.id}
            destination={trip.destination}
            country={trip.country}
            onOpenSheet={openSheet}
          />
        }
      >
        {isEmpty ? (
          <EmptyPlan trip={trip} />
        ) : (
          <PlanViews
            plan={plan}
            view={view}
            scrollTarget={scrollTarget}
            onChangeView={showView}
            onOpenSheet={openSheet}
          />
        )}
      </Screen>
      {lastSheet === 'menu' && (
        <TripMenu
          plan={plan}
          visible={isSheetOpen}
          onClose={closeSheet}
          onSelectDay={(day) => showView('day', { day })}
        />
      )}
      {lastSheet === 'add' && (
        <AddSheets
          plan={plan}
          visible={isSheetOpen}
          onClose={closeSheet}
          onAdd={(itemId) => setScrollTarget({ itemId })}
        />
      )}
      {typeof lastSheet === 'object' && (
        <ItemSheets
          plan={plan}
          request={lastSheet}
          isOpen={isSheetOpen}
          onOpenSheet={openSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

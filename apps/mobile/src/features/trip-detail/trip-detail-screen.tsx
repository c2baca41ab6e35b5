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
  const [openSheet, setOpenSheet] = useState<'menu' | 'add' | 'item' | null>(null);
  const [itemRequest, setItemRequest] = useState<ItemSheetRequest | null>(null);
  const isEmpty = trip.items.length === 0;

  const unreadNotification = useNotifications().items.find(
    ({ tripId, read }) => tripId === trip.id && !read,
  );
  useMarkRead({ tripId: trip.id }, unreadNotification?.createdAt);

  const closeSheet = useCallback(() => setOpenSheet(null), []);
  const openItemSheet = useCallback((request: ItemSheetRequest) => {
    setItemRequest(request);
    setOpenSheet('item');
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
            onOpenSheet={setOpenSheet}
          />
        }
        footer={
          <TripFooter
            tripId={trip.id}
            destination={trip.destination}
            country={trip.country}
            onOpenSheet={setOpenSheet}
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
            onOpenSheet={openItemSheet}
          />
        )}
      </Screen>
      <TripMenu
        plan={plan}
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        onSelectDay={(day) => showView('day', { day })}
      />
      <AddSheets
        plan={plan}
        visible={openSheet === 'add'}
        onClose={closeSheet}
        onAdd={(itemId) => setScrollTarget({ itemId })}
      />
      {itemRequest && (
        <ItemSheets
          plan={plan}
          request={itemRequest}
          isOpen={openSheet === 'item'}
          onOpenSheet={openItemSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

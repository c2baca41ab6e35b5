import { lazy, Suspense, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PinMap } from '@/components/map/pin-map';
import { Notice } from '@/ui/notice';
import { SegmentedTabs } from '@/ui/segmented-tabs';

import { listPins } from './itinerary';
import { PlanList } from './plan-list';
import { buildCategoryRows, buildDayRows, buildMapRows } from './plan-rows';
import { PlanSkeleton } from './plan-skeleton';
import { useStyles } from './plan-views.styles';
import type { PlanListProps } from './use-plan-list';

/**
 * Keeps the gesture and animation libraries out of the web app's first download. A browser that
 * goes offline before it has them still shows the plan, and moves items from their sheets.
 */
const DayList = lazy(() =>
  import('./reorderable-plan-list').then(
    (module) => ({ default: module.ReorderablePlanList }),
    () => ({ default: PlanList }),
  ),
);

type PlanViewProps = Pick<PlanListProps, 'plan' | 'scrollTarget' | 'onOpenSheet'>;

function DayView(props: PlanViewProps): ReactNode {
  const { itinerary, dayCount, currentDay } = props.plan;
  const [showsAllDays, setShowsAllDays] = useState(false);
  const rows = useMemo(
    () => buildDayRows(itinerary, { dayCount, currentDay, showsAllDays }),
    [itinerary, dayCount, currentDay, showsAllDays],
  );
  return (
    <Suspense fallback={<PlanSkeleton />}>
      <DayList {...props} rows={rows} onShowAllDays={() => setShowsAllDays(true)} />
    </Suspense>
  );
}

function CategoryView(props: PlanViewProps): ReactNode {
  const { itinerary } = props.plan;
  const rows = useMemo(() => buildCategoryRows(itinerary), [itinerary]);
  return <PlanList {...props} rows={rows} />;
}

function MapView(props: PlanViewProps): ReactNode {
  const styles = useStyles();
  const { trip, itinerary } = props.plan;
  const rows = useMemo(() => buildMapRows(itinerary), [itinerary]);
  const pins = useMemo(() => listPins(itinerary), [itinerary]);

  function openPinnedItem(itemId: string): void {
    const item = trip.items.find(({ id }) => id === itemId);
    if (item) props.onOpenSheet({ kind: 'details', item });
  }

  return (
    <>
      {pins.length > 0 ? (
        <PinMap pins={pins} onPressPin={openPinnedItem} style={styles.map} />
      ) : (
        <View style={styles.mapNotice}>
          <Notice message="Nothing is pinned yet. Add a pin to a tip and it shows on the map." />
        </View>
      )}
      <View style={styles.list}>
        <PlanList {...props} rows={rows} />
      </View>
    </>
  );
}

const viewOptions = [
  { value: 'day', label: 'By day' },
  { value: 'category', label: 'By category' },
  { value: 'map', label: 'Map' },
] as const;
const viewComponents = { day: DayView, category: CategoryView, map: MapView };

export type PlanViewName = keyof typeof viewComponents;
type PlanViewsProps = PlanViewProps & {
  view: PlanViewName;
  onChangeView: (view: PlanViewName) => void;
};

export function PlanViews({ view, onChangeView, ...props }: PlanViewsProps): ReactNode {
  const styles = useStyles();
  const SelectedView = viewComponents[view];
  return (
    <>
      <SegmentedTabs
        options={viewOptions}
        value={view}
        onChange={onChangeView}
        style={styles.tabs}
      />
      <SelectedView {...props} />
    </>
  );
}

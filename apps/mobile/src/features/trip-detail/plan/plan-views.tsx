import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { listPins } from '@/components/trip/itinerary';
import { SegmentedTabs } from '@/ui/segmented-tabs';

import { DayList } from './day-list';
import { PlanList } from './plan-list';
import { PlanMap } from './plan-map';
import { buildCategoryRows, buildDayRows, buildMapRows } from './plan-rows';
import { useStyles } from './plan-views.styles';
import { useLatest } from './use-latest';
import type { PlanListProps } from './use-plan-list';

type PlanViewProps = Pick<PlanListProps, 'plan' | 'scrollTarget' | 'onOpenSheet'>;

function DayView(props: PlanViewProps): ReactNode {
  const { itinerary, dayCount, currentDay } = props.plan;
  const [showsAllDays, setShowsAllDays] = useState(false);
  const rows = useMemo(
    () => buildDayRows(itinerary, { dayCount, currentDay, showsAllDays }),
    [itinerary, dayCount, currentDay, showsAllDays],
  );
  const showAllDays = useCallback(() => setShowsAllDays(true), []);
  return <DayList {...props} rows={rows} onShowAllDays={showAllDays} />;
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
  const itemsRef = useLatest(trip.items);
  const { onOpenSheet } = props;

  const openPinnedItem = useCallback(
    (itemId: string) => {
      const item = itemsRef.current.find(({ id }) => id === itemId);
      if (item) onOpenSheet({ kind: 'details', item });
    },
    [itemsRef, onOpenSheet],
  );

  return (
    <>
      <PlanMap pins={pins} onPressPin={openPinnedItem} />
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
type ViewTabsProps = { view: PlanViewName; onChangeView: (view: PlanViewName) => void };

const ViewTabs = memo(function ViewTabs({ view, onChangeView }: ViewTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <SegmentedTabs options={viewOptions} value={view} onChange={onChangeView} style={styles.tabs} />
  );
});

export const PlanViews = memo(function PlanViews({
  view,
  onChangeView,
  ...props
}: PlanViewProps & ViewTabsProps): ReactNode {
  const SelectedView = viewComponents[view];
  return (
    <>
      <ViewTabs view={view} onChangeView={onChangeView} />
      <SelectedView {...props} />
    </>
  );
});

import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type RefObject,
} from 'react';
import { useWindowDimensions, View, type FlatList, type FlatListProps } from 'react-native';

import { useMe } from '@/lib/session/session-hooks';

import type { OpenItemSheet } from '../item/item-sheet-request';
import { HeadingRow } from './heading-row';
import { ItemRow, type HandleProps } from './item-row';
import { getContributorName } from './item-text';
import { useStyles } from './plan-list.styles';
import { findRowIndex, type PlanRowData, type ScrollTarget } from './plan-rows';
import { layOutRows, type RowLayout } from './row-layout';
import type { Plan } from './use-plan';

/** In viewport heights. Every mounted row costs time on each edit. */
const WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 12;

export type PlanListProps = {
  plan: Plan;
  rows: PlanRowData[];
  /** The list opens at this row, and scrolls again for each new object. */
  scrollTarget: ScrollTarget | null;
  onOpenSheet: OpenItemSheet;
  onShowAllDays?: () => void;
};

type SharedListProps = Pick<
  FlatListProps<PlanRowData>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemLayout'
  | 'initialScrollIndex'
  | 'initialNumToRender'
  | 'windowSize'
  | 'contentContainerStyle'
> & { data: PlanRowData[]; ref: RefObject<FlatList<PlanRowData> | null> };

/** The props that the plain list and the reorderable list share. */
export function usePlanList(
  { plan: { trip, currentDay }, rows, scrollTarget, onOpenSheet, onShowAllDays }: PlanListProps,
  Handle?: ComponentType<HandleProps>,
): SharedListProps {
  const styles = useStyles();
  const me = useMe();
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<PlanRowData>>(null);
  const layouts = useMemo(() => layOutRows(rows, fontScale), [rows, fontScale]);
  const [initialScrollIndex] = useState(() => findRowIndex(rows, scrollTarget));

  function getLayout(index: number): RowLayout {
    return layouts[index] ?? { index, offset: 0, length: 0 };
  }

  const scrollToTarget = useEffectEvent((target: ScrollTarget) => {
    const index = findRowIndex(rows, target);
    if (index === null) return;
    listRef.current?.scrollToIndex({
      index,
      viewPosition: 'day' in target ? 0 : 0.5,
      animated: false,
    });
  });
  useEffect(() => {
    if (scrollTarget) scrollToTarget(scrollTarget);
  }, [scrollTarget]);

  return {
    ref: listRef,
    data: rows,
    initialScrollIndex,
    initialNumToRender: INITIAL_ROW_COUNT,
    windowSize: WINDOW_SIZE,
    contentContainerStyle: styles.content,
    getItemLayout: (_rows, index) => getLayout(index),
    // The reorderable list learns each index's offset from `onLayout`, which a browser does not
    // fire for a cell that only moved. With this key, a cell remounts instead of moving.
    keyExtractor: (_row, index) => `${index}:${getLayout(index).offset}`,
    renderItem: ({ item: row, index }) => (
      <View style={[styles.row, { height: getLayout(index).length }]}>
        {row.kind === 'item' ? (
          <ItemRow
            item={row.item}
            number={row.number}
            missingField={row.missingField}
            contributorName={getContributorName(row.item, trip.members, me.id)}
            Handle={Handle}
            onOpenSheet={onOpenSheet}
          />
        ) : (
          <HeadingRow
            row={row}
            startDate={trip.startDate}
            currentDay={currentDay}
            onShowAllDays={onShowAllDays}
          />
        )}
      </View>
    ),
  };
}

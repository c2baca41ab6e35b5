import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, View, type FlatList, type FlatListProps } from 'react-native';

import { useMe } from '@/lib/session/session-hooks';

import { PlanCell, type PlanCellContent } from './plan-cell';
import { useStyles } from './plan-list.styles';
import { findRowIndex, type PlanRowData, type ScrollTarget } from './plan-rows';
import { layOutRows, type RowLayout } from './row-layout';

/** In viewport heights. */
const WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 12;

export type PlanListProps = Omit<PlanCellContent, 'viewerId'> & {
  /** The list opens at this row, and scrolls again for each new object. */
  scrollTarget: ScrollTarget | null;
};

type ListProps = Pick<
  FlatListProps<RowLayout>,
  | 'renderItem'
  | 'getItemLayout'
  | 'initialScrollIndex'
  | 'initialNumToRender'
  | 'windowSize'
  | 'onContentSizeChange'
  | 'contentContainerStyle'
> & { data: RowLayout[]; ref: RefObject<FlatList<RowLayout> | null> };

/** Keeps its identity until a row is added, removed or changes its kind. */
function useRowLayouts(rows: readonly PlanRowData[]): RowLayout[] {
  const { fontScale } = useWindowDimensions();
  const [measuredRows, setMeasuredRows] = useState(rows);
  const hasSameKinds =
    rows.length === measuredRows.length &&
    rows.every(({ kind }, index) => kind === measuredRows[index]?.kind);
  if (!hasSameKinds) setMeasuredRows(rows);
  return useMemo(() => layOutRows(measuredRows, fontScale), [measuredRows, fontScale]);
}

/** Returns the props of a plain or reorderable list, and the value of its `PlanCellContext`. */
export function usePlanList({ scrollTarget, ...content }: PlanListProps): {
  listProps: ListProps;
  cellContent: PlanCellContent;
} {
  const styles = useStyles();
  const me = useMe();
  const listRef = useRef<FlatList<RowLayout>>(null);
  const layouts = useRowLayouts(content.rows);
  const { height: windowHeight } = useWindowDimensions();
  const [isLaidOut, setIsLaidOut] = useState(false);
  // While `initialScrollIndex` is set, a list at offset 0 renders no further rows. So it is given
  // only to a list that is sure to scroll, and only until its first layout.
  const isScrollable = (layouts[layouts.length - 1]?.offset ?? 0) > windowHeight;
  const initialScrollIndex =
    isScrollable && !isLaidOut ? findRowIndex(content.rows, scrollTarget) : null;

  const scrollToTarget = useEffectEvent((target: ScrollTarget) => {
    const index = findRowIndex(content.rows, target);
    if (index === null) return;
    listRef.current?.scrollToIndex({
      index,
      viewPosition: 'day' in target ? 0 : 0.5,
      animated: false,
    });
  });
  useEffect(() => {
    if (scrollTarget && isLaidOut) scrollToTarget(scrollTarget);
  }, [scrollTarget, isLaidOut]);

  const listProps = useMemo(
    (): ListProps => ({
      ref: listRef,
      data: layouts,
      initialScrollIndex,
      onContentSizeChange: () => setIsLaidOut(true),
      initialNumToRender: INITIAL_ROW_COUNT,
      windowSize: WINDOW_SIZE,
      contentContainerStyle: styles.content,
      getItemLayout: (_data, index) => layouts[index] ?? { index, offset: 0, length: 0 },
      renderItem: ({ item: { index, length } }) => (
        <View style={[styles.row, { height: length }]}>
          <PlanCell index={index} />
        </View>
      ),
    }),
    [initialScrollIndex, layouts, setIsLaidOut, styles],
  );
  return { listProps, cellContent: { ...content, viewerId: me.id } };
}

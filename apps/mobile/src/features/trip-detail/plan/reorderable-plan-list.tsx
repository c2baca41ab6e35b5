import { spacing } from '@wayword/tokens';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { DragHandle } from './drag-handle';
import { findDropTarget } from './item-moves';
import { PlanCellContext } from './plan-cell';
import type { RowLayout } from './row-layout';
import { DROP_ANIMATION_MS, useDragSession } from './use-drag-session';
import { useMoveItem } from './use-move-item';
import { usePlanList, type PlanListProps } from './use-plan-list';

/** The share of the list's height, at each end, in which a dragged row scrolls it. */
const AUTOSCROLL_THRESHOLD = 0.15;
const cellAnimations = { opacity: 1 };

export function ReorderablePlanList(props: PlanListProps): ReactNode {
  const moveItem = useMoveItem(props.plan);
  const { rows, cellVersions, handlers } = useDragSession({
    rows: props.rows,
    onDrop(draggedRows, { from, to }) {
      const row = draggedRows[from];
      if (row?.kind === 'item') moveItem(row.item, findDropTarget(draggedRows, from, to));
    },
    onTap(row) {
      if (row.kind === 'item') props.onOpenSheet({ kind: 'move', item: row.item });
    },
  });
  const { listProps, cellContent } = usePlanList({ ...props, rows, Handle: DragHandle });
  // The list learns each index's offset from `onLayout`. With this key, a cell whose offset
  // changes remounts and is measured again.
  const getCellKey = useCallback(
    ({ index, offset }: RowLayout) => `${cellVersions[index] ?? 0}:${index}:${offset}`,
    [cellVersions],
  );
  // A vertical threshold leaves taps and the swipe back to their own recognisers.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-spacing.sm, spacing.sm]), []);

  return (
    <GestureHandlerRootView>
      <PlanCellContext value={cellContent}>
        <ReorderableList
          {...listProps}
          {...handlers}
          keyExtractor={getCellKey}
          panGesture={panGesture}
          autoscrollThreshold={AUTOSCROLL_THRESHOLD}
          animationDuration={DROP_ANIMATION_MS}
          cellAnimations={cellAnimations}
        />
      </PlanCellContext>
    </GestureHandlerRootView>
  );
}

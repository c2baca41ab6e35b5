import { spacing } from '@wayword/tokens';
import { useMemo, type ReactNode } from 'react';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { DragHandle } from './drag-handle';
import { findDropTarget } from './item-moves';
import { DROP_ANIMATION_MS, useDragSession } from './use-drag-session';
import { useMoveItem } from './use-move-item';
import { usePlanList, type PlanListProps } from './use-plan-list';

const cellAnimations = { opacity: 1 };

export function ReorderablePlanList(props: PlanListProps): ReactNode {
  const moveItem = useMoveItem(props.plan);
  const { rows, cellGeneration, handlers } = useDragSession({
    rows: props.rows,
    onDrop(draggedRows, { from, to }) {
      const row = draggedRows[from];
      if (row?.kind === 'item') moveItem(row.item, findDropTarget(draggedRows, from, to));
    },
    onTap(row) {
      if (row.kind === 'item') props.onOpenSheet({ kind: 'move', item: row.item });
    },
  });
  const listProps = usePlanList({ ...props, rows }, DragHandle);
  // A vertical threshold leaves taps and the swipe back to their own recognisers.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-spacing.sm, spacing.sm]), []);

  return (
    <GestureHandlerRootView>
      <ReorderableList
        {...listProps}
        {...handlers}
        keyExtractor={(row, index) => `${cellGeneration}:${listProps.keyExtractor?.(row, index)}`}
        panGesture={panGesture}
        animationDuration={DROP_ANIMATION_MS}
        cellAnimations={cellAnimations}
      />
    </GestureHandlerRootView>
  );
}

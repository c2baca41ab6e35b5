import { spacing } from '@wayword/tokens';
import { useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useMe } from '@/lib/session/session-hooks';
import { useIsMotionReduced } from '@/ui/theme/reduced-motion';

import { findDropTarget } from './item-moves';
import { PlanRow } from './plan-cell';
import { getRowKey } from './plan-rows';
import { getTotalLength, layOutRows } from './row-layout';
import { useMoveItem } from './use-move-item';
import type { PlanListProps } from './use-plan-list';
import { getCellStyle, scrollerStyle } from './web/day-list.styles';
import { resolveDrag } from './web/drag-geometry';
import { PointerDragHandle, StartDragContext } from './web/pointer-drag-handle';
import { useMountedCells } from './web/use-mounted-cells';
import { usePointerDrag } from './web/use-pointer-drag';
import { useViewport } from './web/use-viewport';

/**
 * A virtualised list with dragging by pointer events, so that a browser need not download the
 * gesture and animation libraries that phones use.
 */
export function DayList({ scrollTarget, ...content }: PlanListProps): ReactNode {
  const me = useMe();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const moveItem = useMoveItem(content.plan);
  const scrollerRef = useRef<HTMLDivElement>(null);

  const { rows, gesture, startDrag } = usePointerDrag({
    scrollerRef,
    rows: content.rows,
    onDrop(draggedRows, finalGesture) {
      const drop = resolveDrag(layOutRows(draggedRows, fontScale), finalGesture);
      const row = draggedRows[finalGesture.from];
      if (!drop || drop.from === drop.to || row?.kind !== 'item') return;
      moveItem(row.item, findDropTarget(draggedRows, drop.from, drop.to));
    },
  });
  const layouts = useMemo(() => layOutRows(rows, fontScale), [rows, fontScale]);
  const drag = gesture && resolveDrag(layouts, gesture);
  const viewport = useViewport({ scrollerRef, rows, layouts, scrollTarget });

  const cellContent = { ...content, viewerId: me.id, Handle: PointerDragHandle };
  const cells = useMountedCells({
    layouts,
    viewport,
    draggedIndex: drag?.from,
    renderCell(layout) {
      const row = rows[layout.index];
      return (
        <div key={row && getRowKey(row)} style={getCellStyle(layout, drag, isMotionReduced)}>
          {row && <PlanRow row={row} content={cellContent} />}
        </div>
      );
    },
  });

  return (
    <StartDragContext value={startDrag}>
      <div ref={scrollerRef} style={scrollerStyle}>
        <div style={{ height: getTotalLength(layouts) + spacing.xl }}>{cells}</div>
      </div>
    </StartDragContext>
  );
}

import { useDeferredValue, type ReactElement } from 'react';

import type { RowLayout } from '../row-layout';
import type { Viewport } from './use-viewport';

/** How far beyond each edge of the viewport rows stay mounted, in pixels. */
const OVERSCAN = 560;

type MountedCellsOptions = {
  layouts: readonly RowLayout[];
  viewport: Viewport;
  /** This row is on screen wherever its layout is. */
  draggedIndex: number | undefined;
  /** Must return an element with the row's key. */
  renderCell: (layout: RowLayout) => ReactElement;
};

/** Returns the cells near the viewport. Those out of sight mount and update after the paint. */
export function useMountedCells({
  layouts,
  viewport: { top, bottom },
  draggedIndex,
  renderCell,
}: MountedCellsOptions): ReactElement[] {
  function isWithinMargin({ index, offset, length }: RowLayout, margin: number): boolean {
    return (offset + length > top - margin && offset < bottom + margin) || index === draggedIndex;
  }

  const cells = layouts
    .filter((layout) => isWithinMargin(layout, OVERSCAN))
    .map((layout) => ({ element: renderCell(layout), layout }));
  const deferredCells = new Map(
    useDeferredValue(cells, []).map((cell) => [cell.element.key, cell]),
  );

  // A drag shifts rows into sight, and its frames would postpone the deferred render.
  if (draggedIndex !== undefined) return cells.map(({ element }) => element);
  return cells.flatMap(({ element, layout }) => {
    if (isWithinMargin(layout, 0)) return element;
    const deferredCell = deferredCells.get(element.key);
    if (!deferredCell) return [];
    return isWithinMargin(deferredCell.layout, 0) ? element : deferredCell.element;
  });
}

import { useDeferredValue, useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { findRowIndex, getRowKey, type PlanRowData, type ScrollTarget } from '../plan-rows';
import type { RowLayout } from '../row-layout';

/** How far beyond each edge of the viewport rows stay mounted, in pixels. */
const OVERSCAN = 480;
/** The window moves in steps of this many pixels, so that most scroll events render nothing. */
const WINDOW_STEP = 120;

type RenderWindowOptions = {
  scrollerRef: RefObject<HTMLElement | null>;
  rows: readonly PlanRowData[];
  layouts: readonly RowLayout[];
  scrollTarget: ScrollTarget | null;
  /** This row stays mounted wherever the list is scrolled to. */
  draggedIndex: number | undefined;
};

type RenderWindow = {
  mountedLayouts: RowLayout[];
  /** The scroller's `onScroll` handler. */
  updateWindow: () => void;
};

/** Decides which rows are mounted, and scrolls to each new `scrollTarget`. */
export function useRenderWindow({
  scrollerRef,
  rows,
  layouts,
  scrollTarget,
  draggedIndex,
}: RenderWindowOptions): RenderWindow {
  function findLayout(target: ScrollTarget | null): RowLayout | undefined {
    const index = findRowIndex(rows, target);
    return index === null ? undefined : layouts[index];
  }

  const { height: viewportHeight } = useWindowDimensions();
  const [windowOffset, setWindowOffset] = useState(() => findLayout(scrollTarget)?.offset ?? 0);

  function updateWindow(): void {
    const scrollTop = scrollerRef.current?.scrollTop ?? 0;
    setWindowOffset(Math.floor(scrollTop / WINDOW_STEP) * WINDOW_STEP);
  }

  function isWithinMargin({ index, offset, length }: RowLayout, margin: number): boolean {
    const isBelowTop = offset + length >= windowOffset - margin;
    const isAboveBottom = offset <= windowOffset + viewportHeight + margin;
    return (isBelowTop && isAboveBottom) || index === draggedIndex;
  }

  function getKey({ index }: RowLayout): string | undefined {
    return rows[index] && getRowKey(rows[index]);
  }

  const windowLayouts = layouts.filter((layout) => isWithinMargin(layout, OVERSCAN));
  // A row that enters the window out of sight mounts after the paint. As text, the keys compare by
  // value, so an unchanged window schedules no second render.
  const deferredKeys = useDeferredValue(windowLayouts.map(getKey).join(), '').split(',');
  const mountedLayouts = windowLayouts.filter(
    (layout) => isWithinMargin(layout, 0) || deferredKeys.some((key) => key === getKey(layout)),
  );

  const scrollToTarget = useEffectEvent((target: ScrollTarget) => {
    const scroller = scrollerRef.current;
    const layout = findLayout(target);
    if (!scroller || !layout) return;
    const topMargin = 'day' in target ? 0 : (scroller.clientHeight - layout.length) / 2;
    scroller.scrollTo(0, layout.offset - topMargin);
    // A list that is too short to scroll fires no scroll event.
    updateWindow();
  });
  useLayoutEffect(() => {
    if (scrollTarget) scrollToTarget(scrollTarget);
  }, [scrollTarget]);

  return { mountedLayouts, updateWindow };
}

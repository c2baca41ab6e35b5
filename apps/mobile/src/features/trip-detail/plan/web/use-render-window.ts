import { useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { findRowIndex, type PlanRowData, type ScrollTarget } from '../plan-rows';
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
};

type RenderWindow = {
  isInWindow: (layout: RowLayout) => boolean;
  /** The scroller's `onScroll` handler. */
  updateWindow: () => void;
};

/** Decides which rows are mounted, and scrolls to each new `scrollTarget`. */
export function useRenderWindow({
  scrollerRef,
  rows,
  layouts,
  scrollTarget,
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

  function isInWindow({ offset }: RowLayout): boolean {
    return offset >= windowOffset - OVERSCAN && offset <= windowOffset + viewportHeight + OVERSCAN;
  }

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

  return { isInWindow, updateWindow };
}

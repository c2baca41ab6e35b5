import { useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { findRowIndex, type PlanRowData, type ScrollTarget } from '../plan-rows';
import type { RowLayout } from '../row-layout';

/** The viewport's edges move in steps of this many pixels, so most scroll events render nothing. */
const STEP = 80;

/** The part of the list's content that is on screen, in pixels. */
export type Viewport = { top: number; bottom: number };

type ViewportOptions = {
  scrollerRef: RefObject<HTMLElement | null>;
  rows: readonly PlanRowData[];
  layouts: readonly RowLayout[];
  scrollTarget: ScrollTarget | null;
};

/** Follows the scroller's position and size, and scrolls to each new `scrollTarget`. */
export function useViewport({
  scrollerRef,
  rows,
  layouts,
  scrollTarget,
}: ViewportOptions): Viewport {
  function findLayout(target: ScrollTarget | null): RowLayout | undefined {
    const index = findRowIndex(rows, target);
    return index === null ? undefined : layouts[index];
  }

  const { height: windowHeight } = useWindowDimensions();
  const [top, setTop] = useState(() => findLayout(scrollTarget)?.offset ?? 0);
  const [bottom, setBottom] = useState(top + windowHeight);

  const measureViewport = useEffectEvent(({ scrollTop, clientHeight }: HTMLElement) => {
    setTop(Math.floor(scrollTop / STEP) * STEP);
    setBottom(Math.ceil((scrollTop + clientHeight) / STEP) * STEP);
  });

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const handleChange = (): void => measureViewport(scroller);
    const observer = new ResizeObserver(handleChange);
    observer.observe(scroller);
    scroller.addEventListener('scroll', handleChange);
    return () => {
      observer.disconnect();
      scroller.removeEventListener('scroll', handleChange);
    };
  }, [scrollerRef]);

  const scrollToTarget = useEffectEvent((target: ScrollTarget) => {
    const scroller = scrollerRef.current;
    const layout = findLayout(target);
    if (!scroller || !layout) return;
    const topMargin = 'day' in target ? 0 : (scroller.clientHeight - layout.length) / 2;
    scroller.scrollTo(0, layout.offset - topMargin);
    // The scroll event would come after a frame without the target's rows.
    measureViewport(scroller);
  });
  useLayoutEffect(() => {
    if (scrollTarget) scrollToTarget(scrollTarget);
  }, [scrollTarget]);

  return { top, bottom };
}

import { spacing } from '@wayword/tokens';

import { getAutoscrollVelocity } from './drag-geometry';

/** A pointer that stays within this distance of its start is a tap. */
const MAX_TAP_DISTANCE = spacing.sm;

export type PointerStart = Pick<PointerEvent, 'pointerId' | 'clientY'>;

type PointerCallbacks = {
  onMove: (distance: number) => void;
  /** `distance` is null after a tap or a cancelled pointer. */
  onEnd: (distance: number | null) => void;
};

/** A mouse's release is followed by a click in the same task, which would press the handle. */
function suppressClick(): void {
  const stopPropagation = (event: Event): void => event.stopPropagation();
  window.addEventListener('click', stopPropagation, true);
  setTimeout(() => window.removeEventListener('click', stopPropagation, true));
}

/**
 * Reports a pointer's vertical distance over the content of `scroller`, which it scrolls near the
 * edges. Returns the function that stops tracking.
 */
export function trackPointer(
  scroller: HTMLElement,
  { pointerId, clientY: startY }: PointerStart,
  { onMove, onEnd }: PointerCallbacks,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const startScrollTop = scroller.scrollTop;
  let pointerY = startY;
  let isTap = true;

  const getDistance = (): number => pointerY - startY + scroller.scrollTop - startScrollTop;

  function handleFrame(time: number, previousTime = time): void {
    if (signal.aborted) return;
    if (!isTap) {
      const velocity = getAutoscrollVelocity(scroller.getBoundingClientRect(), startY, pointerY);
      scroller.scrollBy(0, velocity * (time - previousTime));
      onMove(getDistance());
    }
    requestAnimationFrame((nextTime) => handleFrame(nextTime, time));
  }

  function handleMove(event: PointerEvent): void {
    if (event.pointerId !== pointerId) return;
    pointerY = event.clientY;
    if (!isTap || Math.abs(pointerY - startY) <= MAX_TAP_DISTANCE) return;
    isTap = false;
    // React would force a layout to restore the handle's focus after the drop.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
  }

  function handleEnd(event: PointerEvent): void {
    if (event.pointerId !== pointerId) return;
    if (isTap || event.type === 'pointercancel') return onEnd(null);
    suppressClick();
    onEnd(getDistance());
  }

  window.addEventListener('pointermove', handleMove, { signal });
  window.addEventListener('pointerup', handleEnd, { signal });
  window.addEventListener('pointercancel', handleEnd, { signal });
  // A context menu would swallow the pointer's release.
  window.addEventListener('contextmenu', (event) => event.preventDefault(), { signal });
  requestAnimationFrame(handleFrame);
  return () => controller.abort();
}

import { useLayoutEffect, useRef, type CSSProperties, type ReactNode } from 'react';

import { useHasOpenOverlay } from './overlay-stack';

const backgroundStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  display: 'flex',
  flexDirection: 'column',
};

/**
 * Keeps focus out of `element` until the returned function is called. Toggling `inert` restyles and
 * repaints every descendant, so it is set only when Tab is about to move the focus.
 */
function blockFocus(element: HTMLElement): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  function removeFocus(): void {
    const { activeElement } = document;
    if (activeElement instanceof HTMLElement && element.contains(activeElement)) {
      activeElement.blur();
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Tab') element.inert = true;
  }

  removeFocus();
  element.addEventListener('focusin', removeFocus, { signal });
  // Text inputs stop the propagation of key events, so listen in the capture phase.
  window.addEventListener('keydown', handleKeyDown, { signal, capture: true });
  return () => {
    controller.abort();
    element.inert = false;
  };
}

/**
 * Hides `children` from screen readers and the keyboard while an overlay covers them. The overlay's
 * scrim blocks pointers.
 */
export function OverlayBackground({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useHasOpenOverlay();
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(
    () => (isCovered && elementRef.current ? blockFocus(elementRef.current) : undefined),
    [isCovered],
  );

  return (
    <div ref={elementRef} id="overlay-background" aria-hidden={isCovered} style={backgroundStyle}>
      {children}
    </div>
  );
}

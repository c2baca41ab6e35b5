import {
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type DOMAttributes,
  type ReactNode,
} from 'react';

import type { ModalRegionProps } from './modal-region';

const regionStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  contain: 'strict',
  display: 'flex',
  flexDirection: 'column',
};

function removeFocus(element: HTMLElement): void {
  const { activeElement } = document;
  if (activeElement instanceof HTMLElement && element.contains(activeElement)) activeElement.blur();
}

/** A closing overlay swallows a double click's second click, which must not reach the screen. */
const inputBlockers: DOMAttributes<HTMLElement> = {
  onClickCapture: (event) => event.stopPropagation(),
  onKeyDownCapture: (event) => event.stopPropagation(),
  onFocusCapture: (event) => removeFocus(event.currentTarget),
};

/**
 * Keeps `element` out of the tab order until the returned function is called. Toggling `inert`
 * restyles and repaints every descendant, so it is set only when Tab is about to move the focus.
 */
function blockTabbing(element: HTMLElement): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Tab') element.inert = true;
  }

  // Text inputs stop the propagation of key events, so listen in the capture phase.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => {
    window.removeEventListener('keydown', handleKeyDown, true);
    element.inert = false;
  };
}

/** Fills the window. Unless `isActive`, it takes no input and is hidden from screen readers. */
export function ModalRegion({ isActive, children }: ModalRegionProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (isActive || !element) return;
    // Blurring forces a style recalculation, so it waits until the change is painted.
    const timer = setTimeout(() => removeFocus(element));
    const unblockTabbing = blockTabbing(element);
    return () => {
      clearTimeout(timer);
      unblockTabbing();
    };
  }, [isActive]);

  return (
    <div
      ref={elementRef}
      data-modal-region
      aria-hidden={!isActive}
      {...(!isActive && inputBlockers)}
      style={regionStyle}
    >
      {children}
    </div>
  );
}

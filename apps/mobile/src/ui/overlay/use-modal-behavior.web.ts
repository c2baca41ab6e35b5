import { useEffect, useEffectEvent, useState } from 'react';

/**
 * While `isActive`, Escape and history navigation call `onClose`. On unmount, focus returns to the
 * element that opened the overlay.
 */
export function useModalBehavior(isActive: boolean, onClose: () => void): void {
  const [opener] = useState(() => document.activeElement);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const { signal } = controller;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') requestClose();
    };
    // Text inputs stop the propagation of key events, so listen in the capture phase.
    window.addEventListener('keydown', handleKeyDown, { signal, capture: true });
    window.addEventListener('popstate', () => requestClose(), { signal });
    return () => controller.abort();
  }, [isActive]);

  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );
}

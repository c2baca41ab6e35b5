import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTransitionDuration } from '../use-transition-progress';
import type { FadeViewProps } from './fade-view';

const EASE_OUT_CUBIC = 'cubic-bezier(0.33, 1, 0.68, 1)';
const shownKeyframe = { opacity: 1, transform: 'translateY(0)' };

/** Animates on the compositor. In a browser, `Animated` renders every frame with React. */
export function FadeView({
  visible,
  offset = 0,
  onExited,
  ...viewProps
}: FadeViewProps): ReactNode {
  const elementRef = useRef<View & HTMLElement>(null);
  const duration = useTransitionDuration(visible);
  const notifyExited = useEffectEvent(() => onExited?.());

  useLayoutEffect(() => {
    const hiddenKeyframe = { opacity: 0, transform: `translateY(${offset}px)` };
    const animation = elementRef.current?.animate(
      visible ? [hiddenKeyframe, shownKeyframe] : [shownKeyframe, hiddenKeyframe],
      { duration, easing: EASE_OUT_CUBIC, fill: 'forwards' },
    );
    if (!visible) animation?.addEventListener('finish', () => notifyExited());
    return () => animation?.cancel();
  }, [duration, offset, visible]);

  return <View {...viewProps} ref={elementRef} />;
}
